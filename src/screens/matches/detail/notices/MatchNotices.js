import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { MatchStatus } from '../../../../services/api';
import { isInProgress } from '../../matchSelectors';
import { AcceptanceNotice } from './AcceptanceNotice';
import { EndReasonNotice } from './EndReasonNotice';
import { NoShowNotice } from './NoShowNotice';
import { ProposalNotice } from './ProposalNotice';
import { ResultNotice } from './ResultNotice';
import { StartedNotice } from './StartedNotice';

/** Explains the status of `match`, with the answers that it needs from the viewer. */
export function MatchNotices({ match, isNewlyAccepted }) {
  const { result, endReason, ownSide } = match;
  const hasOnlyNoShowClaim = Boolean(ownSide?.noShowClaim) && ownSide.submissions.length === 0;

  if (endReason) {
    return result ? null : <EndReasonNotice match={match} />;
  }

  return (
    <>
      {isNewlyAccepted && !ownSide?.proposal && <AcceptanceNotice match={match} />}
      {ownSide?.noShowClaim && <NoShowNotice match={match} />}
      {ownSide?.proposal && <ProposalNotice match={match} />}
      {!hasOnlyNoShowClaim && <StatusNotice match={match} />}
    </>
  );
}

function StatusNotice({ match }) {
  const now = useCurrentTime();

  if (match.status !== MatchStatus.SCHEDULED) {
    return <ResultNotice match={match} />;
  }
  return match.ownSide?.isCaptain && isInProgress(match, now) && <StartedNotice match={match} />;
}
