import { useEffect, useState } from 'react';

import { useGetChallengeDefaultsQuery } from '../../../services/api';

const LAST_TERMS_TIMEOUT_MS = 4000;

/**
 * Loads the terms that `clubId` last posted. The offline cache predates the club's latest post, so
 * `isReady` waits for a response, a failure or the timeout.
 */
export function useLastTerms(clubId) {
  const { data, error, fulfilledTimeStamp } = useGetChallengeDefaultsQuery(
    { clubId },
    { skip: !clubId },
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isSettled = Boolean(fulfilledTimeStamp ?? error);

  useEffect(() => {
    if (isSettled) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setHasTimedOut(true), LAST_TERMS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isSettled]);

  return { lastTerms: data?.lastTerms, isReady: isSettled || hasTimedOut };
}
