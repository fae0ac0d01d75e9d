import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, OptionSheet, SegmentedTabs, SelectField } from '../../../components/ui';
import { BattingStyle, BowlingStyle } from '../../../services/api';
import { formatBowlingStyle } from '../../../utils/players';

export function BattingStyleField({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.values(BattingStyle).map(style => ({
    value: style,
    label: t(`cricket.battingStyles.${style}`),
  }));

  return (
    <Field label={t('players.form.batting')}>
      <SegmentedTabs role="radio" options={options} value={value} onChange={onChange} />
    </Field>
  );
}

/** `value` is null for a player who does not bowl. */
export function BowlingStyleField({ value, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('players.form.bowling');
  const options = [null, ...Object.values(BowlingStyle)].map(style => ({
    value: style,
    label: formatBowlingStyle(style),
  }));

  return (
    <>
      <SelectField
        label={label}
        value={formatBowlingStyle(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
