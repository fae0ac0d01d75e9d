import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { MatchEndReason } from '../../../services/api';
import { getClub } from '../matchSelectors';
import { useMatchSharing } from '../useMatchSharing';

const END_REASON_STYLES = {
  [MatchEndReason.EARLY_CANCELLATION]: { tone: 'neutral', icon: 'calendar-remove-outline' },
  [MatchEndReason.LATE_CANCELLATION]: { tone: 'warning', icon: 'calendar-remove-outline' },
  [MatchEndReason.NO_SHOW]: { tone: 'warning', icon: 'account-off-outline' },
  [MatchEndReason.CLUB_ARCHIVED]: { tone: 'neutral', icon: 'archive-outline' },
  [MatchEndReason.CALLED_OFF]: { tone: 'neutral', icon: 'weather-pouring' },
  [MatchEndReason.NO_RESULT]: { tone: 'neutral', icon: 'timer-sand-complete' },
  [MatchEndReason.DISPUTE_EXPIRED]: { tone: 'neutral', icon: 'timer-sand-complete' },
  [MatchEndReason.DISPUTE_ABANDONED]: { tone: 'neutral', icon: 'scale-balance' },
};
const CANCELLATION_REASONS = [MatchEndReason.EARLY_CANCELLATION, MatchEndReason.LATE_CANCELLATION];

function isOwnCancellation({ ownSide, endReason, cancelledByClubId }) {
  return CANCELLATION_REASONS.includes(endReason) && ownSide?.clubId === cancelledByClubId;
}

export function AcceptanceBanner({ match }) {
  const { t } = useTranslation();
  const { shareAcceptance } = useMatchSharing(match);

  return (
    <Banner
      icon="handshake-outline"
      title={t('matches.acceptance.title')}
      message={t('matches.acceptance.message')}
      actionLabel={t('challenges.banners.tellCaptain')}
      onAction={shareAcceptance}
    />
  );
}

/** Explains why a match was cancelled or abandoned. */
export function EndReasonBanner({ match }) {
  const { t } = useTranslation();
  const { shareCancellation } = useMatchSharing(match);
  const { endReason, cancelledByClubId } = match;
  const club = cancelledByClubId && getClub(match, cancelledByClubId).name;
  const canNotifyOpponent = isOwnCancellation(match) && match.ownSide.isCaptain;

  return (
    <Banner
      {...END_REASON_STYLES[endReason]}
      title={t(`matches.endReasons.titles.${endReason}`, { club })}
      message={t(`matches.endReasons.messages.${endReason}`)}
      actionLabel={canNotifyOpponent ? t('challenges.banners.tellCaptain') : undefined}
      onAction={shareCancellation}
    />
  );
}
