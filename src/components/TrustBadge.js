import { useTranslation } from 'react-i18next';

import { formatTrustScore } from '../utils/formatters';
import { StatusBadge } from './ui';

export function TrustBadge({ club }) {
  const { t } = useTranslation();
  const score = formatTrustScore(club);

  if (club.isNew) {
    return <StatusBadge tone="neutral" label={score} />;
  }

  return (
    <StatusBadge
      accessible
      aria-label={t('cricket.trustScoreValue', { score })}
      icon="shield-check"
      label={score}
    />
  );
}
