import { i18n } from '../locales';
import { formatScore } from './formatters';

/** Returns the two clubs of `match` from the side of `clubId`. */
export function getMatchSides({ homeClub, awayClub }, clubId) {
  return awayClub.id === clubId
    ? { club: awayClub, opponent: homeClub }
    : { club: homeClub, opponent: awayClub };
}

/** @returns {'win' | 'loss' | 'draw'} */
export function getMatchOutcome(result, clubId) {
  if (!result.winnerClubId) {
    return 'draw';
  }
  return result.winnerClubId === clubId ? 'win' : 'loss';
}

/** "164/6 vs 151/9", with the score of `clubId` first. */
export function formatScoreline({ awayClub, result }, clubId) {
  const homeScore = formatScore(result.homeRuns, result.homeWickets);
  const awayScore = formatScore(result.awayRuns, result.awayWickets);
  const [clubScore, opponentScore] =
    awayClub.id === clubId ? [awayScore, homeScore] : [homeScore, awayScore];

  return i18n.t('cricket.scoreline', { clubScore, opponentScore });
}
