import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { useAppealAction } from '../../../hooks/useAppealAction';
import { useCaptainedClubs } from '../../../hooks/useCaptainedClubs';
import { ChallengeAction, ChallengeStatus, getErrorMessage } from '../../../services/api';
import { ClosedBanner } from './ClosedBanner';

/** Says where the challenge stands for this viewer, when the buttons alone do not. */
export function ChallengeBanner({ challenge, actingClub, isSender }) {
  const { t } = useTranslation();
  const appealAction = useAppealAction();

  if (challenge.hiddenReason) {
    return (
      <Banner
        tone="warning"
        icon="eye-off-outline"
        title={t('challenges.banners.hidden')}
        message={t(`challenges.banners.hiddenReasons.${challenge.hiddenReason}`)}
        {...appealAction}
      />
    );
  }
  if (challenge.status !== ChallengeStatus.OPEN) {
    return <ClosedBanner challenge={challenge} isSender={isSender} />;
  }
  return isSender ? (
    <SenderBanner challenge={challenge} />
  ) : (
    <RecipientBanner actingClub={actingClub} />
  );
}

function SenderBanner({ challenge }) {
  const { t } = useTranslation();

  if (challenge.toClub) {
    return <WaitingBanner opponent={challenge.toClub} />;
  }

  return (
    <Banner
      icon="bullhorn-outline"
      title={challenge.isRepost ? t('challenges.banners.reposted') : t('challenges.banners.posted')}
      message={t('challenges.banners.postedMessage')}
    />
  );
}

function WaitingBanner({ opponent }) {
  const { t } = useTranslation();
  const isOpponentCaptain = useCaptainedClubs().some(club => club.id === opponent.id);

  return (
    <Banner
      icon="clock-outline"
      title={t('challenges.banners.waiting', { club: opponent.name })}
      message={
        isOpponentCaptain
          ? t('challenges.banners.bothClubsMessage')
          : t('challenges.banners.waitingMessage')
      }
    />
  );
}

function RecipientBanner({ actingClub }) {
  const { t } = useTranslation();
  const appealAction = useAppealAction();

  if (!actingClub) {
    return <Banner tone="neutral" message={t('challenges.banners.captainsAnswer')} />;
  }
  if (actingClub.acceptErrorCode) {
    const message = getErrorMessage({ code: actingClub.acceptErrorCode });
    const canAppeal = actingClub.acceptErrorCode === 'acting_club_hidden';
    return <Banner tone="warning" message={message} {...(canAppeal && appealAction)} />;
  }
  if (actingClub.hasDeclined) {
    const message = t('challenges.banners.declinedByClub', { club: actingClub.club.name });
    return <Banner tone="neutral" icon="eye-off-outline" message={message} />;
  }
  if (!actingClub.allowedActions.includes(ChallengeAction.COUNTER)) {
    return <Banner tone="neutral" message={t('errors.repeated_counter')} />;
  }
  return null;
}
