import { useTranslation } from 'react-i18next';

import { ChoiceChips, LabeledControl } from '../../../components/ui';
import { BallType } from '../../../services/api';

export function BallField({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.values(BallType).map(ballType => ({
    value: ballType,
    label: t(`cricket.ballTypes.${ballType}`),
  }));

  return (
    <LabeledControl label={t('cricket.terms.ball')}>
      <ChoiceChips options={options} value={value} onChange={onChange} />
    </LabeledControl>
  );
}
