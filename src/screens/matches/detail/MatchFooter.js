import { MatchAction, MatchStatus } from '../../../services/api';
import { isActionAllowed } from '../matchSelectors';
import { AvailabilityAnswer } from './AvailabilityAnswer';
import { DefaultFooterButtons } from './DefaultFooterButtons';
import { MatchActionRow } from './MatchActionRow';

function hasAvailabilityAnswer(match) {
  const { status, ownSide } = match;
  if (status !== MatchStatus.SCHEDULED || !ownSide || ownSide.isCaptain) {
    return false;
  }
  return ownSide.available !== null || isActionAllowed(match, MatchAction.ANSWER_AVAILABILITY);
}

/** Returns the buttons that answer the opponent's proposal or no-show claim, otherwise null. */
function findAnswerButtons(match) {
  if (isActionAllowed(match, MatchAction.DECLINE_PROPOSAL)) {
    return [
      { action: MatchAction.DECLINE_PROPOSAL, variant: 'outline' },
      { action: MatchAction.ACCEPT_PROPOSAL, textKey: `accept_${match.ownSide.proposal.kind}` },
    ];
  }
  if (isActionAllowed(match, MatchAction.DENY_NO_SHOW)) {
    return [
      { action: MatchAction.ADMIT_NO_SHOW, variant: 'danger' },
      { action: MatchAction.DENY_NO_SHOW },
    ];
  }
  return null;
}

export function MatchFooter({ match, onContactPress }) {
  const answerButtons = findAnswerButtons(match);

  if (answerButtons) {
    return <MatchActionRow match={match} buttons={answerButtons} size="large" />;
  }
  if (hasAvailabilityAnswer(match)) {
    return <AvailabilityAnswer match={match} />;
  }
  return <DefaultFooterButtons match={match} onContactPress={onContactPress} />;
}
