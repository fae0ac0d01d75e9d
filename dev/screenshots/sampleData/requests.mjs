import { getServerTime, sendRequest } from '../../../e2e/support/api.mjs';

const HOUR_MS = 60 * 60 * 1000;

export async function getFutureTime(hourCount) {
  return new Date((await getServerTime()) + hourCount * HOUR_MS);
}

export function getHomeFeed({ token, user }) {
  return sendRequest(`GET /home?lat=${user.homeLat}&lng=${user.homeLng}&radiusKm=25`, { token });
}
