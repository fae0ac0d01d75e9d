import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/ui';
import { MatchStatus } from '../../services/api';

const STATUS_TONES = {
  [MatchStatus.SCHEDULED]: 'highlight',
  [MatchStatus.AWAITING_RESULT]: 'primary',
  [MatchStatus.DISPUTED]: 'warning',
  [MatchStatus.CANCELLED]: 'neutral',
  [MatchStatus.ABANDONED]: 'neutral',
};

export function MatchStatusBadge({ status }) {
  const { t } = useTranslation();

  return <StatusBadge label={t(`cricket.matchStatuses.${status}`)} tone={STATUS_TONES[status]} />;
}
