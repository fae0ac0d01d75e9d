import { i18n } from '../../locales';
import { getClub } from './matchSelectors';

/** "Riverside XI won" or "Match drawn" */
export function formatOutcome(match, { winnerClubId }) {
  return winnerClubId
    ? i18n.t('matches.scorecard.win', { club: getClub(match, winnerClubId).name })
    : i18n.t('matches.scorecard.draw');
}
