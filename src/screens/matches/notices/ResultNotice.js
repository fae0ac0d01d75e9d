import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../../utils/dates';
import { findOwnSubmission, getOpponent } from '../matchSelectors';
import { DisputeDeadlineNote } from './DisputeDeadlineNote';
import { NoticeCard } from './NoticeCard';
import { SubmissionTable } from './SubmissionTable';

function getResultStatus(match) {
  if (match.disputeReason) {
    return match.disputeReason;
  }
  if (!match.ownSide) {
    return 'pending';
  }
  if (match.ownSide.submissions.length === 0) {
    return 'due';
  }
  return findOwnSubmission(match) ? 'sent' : 'received';
}

/** The state of a match that awaits its result or is disputed. */
export function ResultNotice({ match }) {
  const { t } = useTranslation();
  const resultStatus = getResultStatus(match);
  const isDisputed = match.disputeReason !== null;
  const values = {
    opponent: match.ownSide && getOpponent(match).name,
    deadline: formatDateTime(match.nextTransitionAt),
  };

  return (
    <NoticeCard
      icon={isDisputed ? 'scale-balance' : 'scoreboard-outline'}
      tone={isDisputed ? 'warning' : 'primary'}
      title={t(`matches.resultStatus.titles.${resultStatus}`, values)}
      message={t(`matches.resultStatus.messages.${resultStatus}`, values)}
    >
      {match.ownSide?.submissions.length > 0 && <SubmissionTable match={match} />}
      {isDisputed && <DisputeDeadlineNote match={match} />}
    </NoticeCard>
  );
}
