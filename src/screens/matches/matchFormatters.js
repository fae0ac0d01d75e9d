import { i18n } from '../../locales';
import { getMatchClub } from './matchSelectors';

/** "Riverside XI won" or "Match drawn" */
export function formatOutcome(match, { winnerClubId }) {
  return winnerClubId
    ? i18n.t('matches.scorecard.win', { club: getMatchClub(match, winnerClubId).name })
    : i18n.t('matches.scorecard.draw');
}

/** "Deccan CC cancelled late". Requires a cancelled or abandoned `match`. */
export function formatEndReason(match) {
  const { endReason, cancelledByClubId } = match;
  const club = cancelledByClubId && getMatchClub(match, cancelledByClubId).name;
  return i18n.t(`matches.endReasons.titles.${endReason}`, { club });
}
