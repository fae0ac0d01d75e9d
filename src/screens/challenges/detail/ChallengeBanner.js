import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { ChallengeAction, ChallengeStatus, getErrorMessage } from '../../../services/api';
import { ClosedBanner } from './ClosedBanner';

/** Says where the challenge stands for this viewer, when the buttons alone do not. */
export function ChallengeBanner({ challenge, actingClub, isSender }) {
  const { t } = useTranslation();

  if (challenge.hiddenReason) {
    return (
      <Banner
        tone="warning"
        icon="eye-off-outline"
        title={t('challenges.banners.hidden')}
        message={t(`challenges.banners.hiddenReasons.${challenge.hiddenReason}`)}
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
    return (
      <Banner
        icon="message-text-outline"
        title={t('challenges.banners.waiting', { club: challenge.toClub.name })}
        message={t('challenges.banners.waitingMessage')}
      />
    );
  }

  return (
    <Banner
      icon="bullhorn-outline"
      title={challenge.isRepost ? t('challenges.banners.reposted') : t('challenges.banners.posted')}
      message={t('challenges.banners.postedMessage')}
    />
  );
}

function RecipientBanner({ actingClub }) {
  const { t } = useTranslation();

  if (!actingClub) {
    return <Banner tone="neutral" message={t('challenges.banners.captainsAnswer')} />;
  }
  if (actingClub.acceptErrorCode) {
    return (
      <Banner tone="warning" message={getErrorMessage({ code: actingClub.acceptErrorCode })} />
    );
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
