import { useEffect, useState } from 'react';

import { subscribeToForeground } from '../utils/subscribeToForeground';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the epoch time in milliseconds, updated every `intervalMs` and on foreground. */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const intervalId = setInterval(updateTime, intervalMs);
    const unsubscribeFromForeground = subscribeToForeground(updateTime);

    return () => {
      clearInterval(intervalId);
      unsubscribeFromForeground();
    };
  }, [intervalMs]);

  return currentTime;
}
