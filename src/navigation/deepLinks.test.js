import { API_URL } from '../config';
import { getRouteFromUrl } from './deepLinks';
import { Routes } from './routes';

it.each([
  ['tappa://c/club-1', { name: Routes.CLUB_DETAIL, params: { clubId: 'club-1' } }],
  [`${API_URL}/ch/ch-1`, { name: Routes.CHALLENGE_DETAIL, params: { challengeId: 'ch-1' } }],
  [`${API_URL}/m/m-1?isNewlyAccepted=1`, { name: Routes.MATCH_DETAIL, params: { matchId: 'm-1' } }],
  [`${API_URL}/join/AB12CD34.`, { name: Routes.JOIN_CLUB, params: { code: 'AB12CD34' } }],
])('finds the route of %s', (url, expected) => {
  expect(getRouteFromUrl(url)).toEqual(expected);
});

it.each([null, 'tappa://', 'tappa://c/%', `${API_URL}/terms`, 'other://c/club-1'])(
  'ignores %s',
  url => {
    expect(getRouteFromUrl(url)).toBeNull();
  },
);
