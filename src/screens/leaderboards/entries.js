import { weakMapMemoize } from '@reduxjs/toolkit';

import { ClubLogo } from '../../components/ClubLogo';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { Routes } from '../../navigation/routes';
import { formatPercentage, formatTrustScore } from '../../utils/formatters';

/**
 * @typedef {object} LeaderboardEntry A ranked club or player, ready for display.
 * @property {string} id
 * @property {number} rank
 * @property {string} name
 * @property {string} locality
 * @property {string} score The figure that decides the rank.
 * @property {string} scoreUnit Empty when `score` is "New".
 * @property {string} tieBreaker The figure that orders equal scores, with its unit.
 * @property {{ name: string, params: object }} route The entry's detail screen.
 * @property {(size: string) => React.ReactNode} renderAvatar
 */

const TOP_RANK_COUNT = 3;

/** @returns {LeaderboardEntry} */
export function buildClubEntry(t, { rank, club, wins }) {
  return {
    id: club.id,
    rank,
    name: club.name,
    locality: club.locality,
    score: formatTrustScore(club),
    scoreUnit: club.isNew ? '' : t('leaderboards.units.trust'),
    tieBreaker: t('leaderboards.winCount', { count: wins }),
    route: { name: Routes.CLUB_DETAIL, params: { clubId: club.id } },
    renderAvatar: size => <ClubLogo club={club} size={size} />,
  };
}

/** @returns {LeaderboardEntry} */
export function buildPlayerEntry(t, { rank, player, matchCount, winShare }) {
  return {
    id: player.id,
    rank,
    name: player.displayName,
    locality: player.homeLocality,
    score: String(matchCount),
    scoreUnit: t('leaderboards.units.matches', { count: matchCount }),
    tieBreaker: t('leaderboards.winShare', { percentage: formatPercentage(winShare) }),
    route: { name: Routes.PLAYER_PROFILE, params: { playerId: player.id } },
    renderAvatar: size => <ProfileAvatar player={player} size={size} />,
  };
}

const buildTopEntry = weakMapMemoize((entry, isTied) => ({ ...entry, isTied }));

/** Splits off at most three entries ranked 1 to 3. Ranks repeat on ties and skip hidden rows. */
export function splitTopEntries(entries) {
  const isTied = entry => entries.some(other => other !== entry && other.rank === entry.rank);
  const topEntries = entries
    .slice(0, TOP_RANK_COUNT)
    .filter(entry => entry.rank <= TOP_RANK_COUNT)
    .map(entry => buildTopEntry(entry, isTied(entry)));

  return { topEntries, otherEntries: entries.slice(topEntries.length) };
}
