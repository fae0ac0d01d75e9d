import { useTranslation } from 'react-i18next';

import { MatchEndReason } from '../../../../services/api';
import { formatEndReason } from '../../matchFormatters';
import { useMatchSharing } from '../useMatchSharing';
import { MessageOpponentButton } from './MessageOpponentButton';
import { NoticeCard } from './NoticeCard';

const END_REASON_STYLES = {
  [MatchEndReason.EARLY_CANCELLATION]: { tone: 'neutral', icon: 'calendar-remove-outline' },
  [MatchEndReason.LATE_CANCELLATION]: { tone: 'error', icon: 'calendar-remove-outline' },
  [MatchEndReason.NO_SHOW]: { tone: 'error', icon: 'account-off-outline' },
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

/** Explains why a match was cancelled or abandoned. */
export function EndReasonNotice({ match }) {
  const { t } = useTranslation();
  const { shareCancellation } = useMatchSharing(match);
  const { endReason } = match;

  return (
    <NoticeCard
      {...END_REASON_STYLES[endReason]}
      title={formatEndReason(match)}
      message={t(`matches.endReasons.messages.${endReason}`)}
    >
      {isOwnCancellation(match) && match.ownSide.isCaptain && (
        <MessageOpponentButton onPress={shareCancellation} />
      )}
    </NoticeCard>
  );
}
