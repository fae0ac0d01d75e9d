import { useCurrentTime } from '../../hooks/useCurrentTime';

const MS_PER_SECOND = 1000;
const SECONDS_PER_MINUTE = 60;

function formatSeconds(totalSeconds) {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  return `${minutes}:${String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}

/** Returns the epoch time in milliseconds at which a countdown that starts now ends. */
export function computeEndTime(durationSeconds) {
  return Date.now() + durationSeconds * MS_PER_SECOND;
}

/** Returns the time left until `endTime` as "0:24", or null once it has passed. */
export function useRemainingTime(endTime) {
  // Only schedules the renders: its value is up to 1 s old, so 60 s would first read as 1:01.
  useCurrentTime(MS_PER_SECOND);
  const remainingSeconds = Math.ceil((endTime - Date.now()) / MS_PER_SECOND);

  return remainingSeconds > 0 ? formatSeconds(remainingSeconds) : null;
}
