import { i18n } from '../../locales';
import { getMatchClub, getOpponent } from './matchSelectors';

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

/** Returns the `title` and `message` of the pending proposal. Requires `match.ownSide.proposal`. */
export function formatProposal(match) {
  const { proposal, clubId } = match.ownSide;
  const values = { opponent: getOpponent(match).name };
  return {
    title:
      proposal.clubId === clubId
        ? i18n.t(`matches.proposal.sentTitles.${proposal.kind}`, values)
        : i18n.t(`matches.proposal.receivedTitles.${proposal.kind}`, values),
    message: i18n.t(`matches.proposal.messages.${proposal.kind}`),
  };
}
