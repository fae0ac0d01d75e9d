import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2000;

/** Returns the latest result of `fetchValue(origin)`, or null while it fails. */
export function usePolling(fetchValue) {
  const [value, setValue] = useState(null);

  useEffect(() => {
    const updateValue = () =>
      fetchValue(window.location.origin).then(setValue, () => setValue(null));
    updateValue();
    const intervalId = setInterval(updateValue, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [fetchValue]);

  return value;
}
