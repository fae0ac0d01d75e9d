import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/ui';
import { getMatchOutcome } from '../../utils/matches';

const OUTCOME_TONES = { win: 'highlight', loss: 'error', draw: 'neutral' };

export function OutcomeBadge({ result, clubId }) {
  const { t } = useTranslation();
  const outcome = getMatchOutcome(result, clubId);

  return <StatusBadge label={t(`cricket.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />;
}
