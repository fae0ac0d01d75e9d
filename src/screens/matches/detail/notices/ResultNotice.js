import { useTranslation } from 'react-i18next';

import { SubmissionTable } from '../../../../components/SubmissionTable';
import { formatDateTime } from '../../../../utils/dates';
import { findOpponentSubmission, findOwnSubmission, getOpponent } from '../../matchSelectors';
import { ResultScorecard } from '../../ResultScorecard';
import { DisputeDeadlineNote } from './DisputeDeadlineNote';
import { NoticeCard } from './NoticeCard';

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
      {match.ownSide?.submissions.length > 0 && <SubmittedResults match={match} />}
      {isDisputed && <DisputeDeadlineNote match={match} />}
    </NoticeCard>
  );
}

function SubmittedResults({ match }) {
  const { t } = useTranslation();
  const { clubId: ownClubId, submissions, differingFields } = match.ownSide;

  if (!match.disputeReason) {
    return <ResultScorecard match={match} result={submissions[0]} size="small" />;
  }

  return (
    <SubmissionTable
      match={match}
      submissions={[findOwnSubmission(match), findOpponentSubmission(match)].filter(Boolean)}
      differingFields={differingFields}
      getColumnTitle={clubId =>
        clubId === ownClubId ? t('matches.submissions.own') : t('matches.submissions.opponent')
      }
    />
  );
}
