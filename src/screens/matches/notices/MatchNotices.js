import { MatchStatus } from '../../../services/api';
import { AvailabilityNotice } from './AvailabilityNotice';
import { AcceptanceBanner, EndReasonBanner } from './banners';
import { NoShowNotice } from './NoShowNotice';
import { ProposalNotice } from './ProposalNotice';
import { ResultNotice } from './ResultNotice';

/** Says where the match stands and what it needs from the viewer. */
export function MatchNotices({ match, isNewlyAccepted }) {
  const { status, endReason, ownSide } = match;
  const isScheduled = status === MatchStatus.SCHEDULED;
  const hasOnlyNoShowClaim = Boolean(ownSide?.noShowClaim) && ownSide.submissions.length === 0;

  if (status === MatchStatus.COMPLETED) {
    return null;
  }
  if (endReason) {
    return <EndReasonBanner match={match} />;
  }

  return (
    <>
      {isNewlyAccepted && <AcceptanceBanner match={match} />}
      {ownSide?.proposal && <ProposalNotice match={match} />}
      {ownSide?.noShowClaim && <NoShowNotice match={match} />}
      {!isScheduled && !hasOnlyNoShowClaim && <ResultNotice match={match} />}
      {isScheduled && ownSide && <AvailabilityNotice match={match} />}
    </>
  );
}
