import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { ChallengeStatus } from '../../../services/api';
import { useChallengeSharing } from './useChallengeSharing';

const STATUS_ICONS = {
  [ChallengeStatus.ACCEPTED]: 'check-circle-outline',
  [ChallengeStatus.COUNTERED]: 'swap-horizontal',
  [ChallengeStatus.DECLINED]: 'close-circle-outline',
  [ChallengeStatus.CANCELLED]: 'cancel',
  [ChallengeStatus.EXPIRED]: 'timer-sand-complete',
};

export function ClosedBanner({ challenge, isSender }) {
  const { t } = useTranslation();
  const { shareCancellation } = useChallengeSharing(challenge);
  const { status, toClub, match, successorId } = challenge;
  const hasFollowUp = Boolean(match ?? successorId);
  const isTaken = status === ChallengeStatus.ACCEPTED && !match;
  const canTellOpponent = isSender && toClub !== null && status === ChallengeStatus.CANCELLED;

  return (
    <Banner
      tone={match ? 'primary' : 'neutral'}
      icon={isTaken ? 'lock-outline' : STATUS_ICONS[status]}
      title={
        isTaken
          ? t('challenges.closed.taken')
          : t(`challenges.closed.titles.${status}`, { opponent: toClub?.name })
      }
      message={
        hasFollowUp
          ? t(`challenges.closed.followUpMessages.${status}`)
          : t(`challenges.closed.messages.${status}`)
      }
      actionLabel={canTellOpponent ? t('challenges.banners.tellCaptain') : undefined}
      onAction={shareCancellation}
    />
  );
}
