import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClubListItem } from '../../../components/ClubListItem';
import { SubmissionTable } from '../../../components/SubmissionTable';
import { Banner, InlineNote, StatusBadge } from '../../../components/ui';
import { DisputeReason } from '../../../services/api';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatters';
import { getMatchSides } from '../../../utils/matches';
import { ModerationCard } from '../ModerationCard';
import { DisputeControls } from './DisputeControls';

/** @param {{ dispute: import('../../../services/api/generated/types').DisputeItem }} props */
export function DisputeCard({ dispute }) {
  const { t } = useTranslation();
  const { match, reason, submissions, noShowClaim } = dispute;

  function getColumnTitle(clubId) {
    return t('moderation.disputes.sentBy', { club: getMatchSides(match, clubId).club.name });
  }

  return (
    <ModerationCard
      badges={<StatusBadge tone="warning" label={t(`moderation.disputes.reasons.${reason}`)} />}
      createdAt={dispute.disputedAt}
    >
      <MatchOverview match={match} />
      {noShowClaim && <NoShowClaimBanner match={match} claim={noShowClaim} />}
      {reason === DisputeReason.RESULT_UNCONFIRMED && (
        <UnconfirmedResultBanner match={match} submission={submissions[0]} />
      )}
      {submissions.length > 0 && (
        <SubmissionTable
          match={match}
          submissions={submissions}
          differingFields={dispute.differingFields}
          getColumnTitle={getColumnTitle}
        />
      )}
      <InlineNote icon="timer-sand">
        {t('moderation.disputes.deadline', { time: formatDateTime(dispute.abandonsAt) })}
      </InlineNote>
      <DisputeControls dispute={dispute} />
    </ModerationCard>
  );
}

function MatchOverview({ match: { homeClub, awayClub, startAt, overs, venueName } }) {
  const { t } = useTranslation();

  return (
    <View>
      <InlineNote icon="calendar-outline">
        {joinDetails(formatDateTime(startAt), t('cricket.overCount', { count: overs }), venueName)}
      </InlineNote>
      <ClubListItem club={homeClub} />
      <ClubListItem club={awayClub} />
    </View>
  );
}

function UnconfirmedResultBanner({ match, submission }) {
  const { t } = useTranslation();
  const { opponent } = getMatchSides(match, submission.clubId);
  const message = t('moderation.disputes.resultUnanswered', { opponent: opponent.name });

  return <Banner tone="neutral" icon="clock-outline" message={message} />;
}

function NoShowClaimBanner({ match, claim }) {
  const { t } = useTranslation();
  const { club, opponent } = getMatchSides(match, claim.clubId);
  const names = { club: club.name, opponent: opponent.name };
  const message = claim.isDenied
    ? t('moderation.disputes.claimDenied', names)
    : t('moderation.disputes.claimUnanswered', names);

  return <Banner tone="neutral" icon="account-off-outline" message={message} />;
}
