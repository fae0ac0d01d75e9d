import { useTranslation } from 'react-i18next';

import { Field, SegmentedTabs } from '../../../components/ui';
import { DRAW } from './resultValues';

export function WinnerField({ match: { homeClub, awayClub }, value, onChange, error }) {
  const { t } = useTranslation();
  const options = [
    { value: homeClub.id, label: homeClub.name },
    { value: DRAW, label: t('matches.result.draw') },
    { value: awayClub.id, label: awayClub.name },
  ];

  return (
    <Field label={t('matches.result.winner')} error={error}>
      <SegmentedTabs role="radio" options={options} value={value} onChange={onChange} />
    </Field>
  );
}
