import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { ChallengeStatus } from '../../services/api';

const STATUS_TONES = {
  [ChallengeStatus.OPEN]: 'primary',
  [ChallengeStatus.ACCEPTED]: 'solid',
};

/** The status of `challenge`; while it awaits one club's answer, whose turn it is. */
export function ChallengeStatusBadge({ challenge: { status, fromClub, toClub } }) {
  const { t } = useTranslation();
  const captainedClubIds = useCaptainedClubs().map(club => club.id);

  if (status !== ChallengeStatus.OPEN || !toClub) {
    return (
      <StatusBadge
        label={t(`cricket.challengeStatuses.${status}`)}
        tone={STATUS_TONES[status] ?? 'neutral'}
      />
    );
  }
  if (captainedClubIds.includes(toClub.id) && !captainedClubIds.includes(fromClub.id)) {
    return <StatusBadge label={t('challenges.badges.yourTurn')} tone="highlight" />;
  }
  return <StatusBadge label={t('challenges.badges.awaitingReply')} />;
}
