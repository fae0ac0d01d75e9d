import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledControl, OptionSheet, PickerField, SegmentedTabs } from '../../../components/ui';
import { BattingStyle, BowlingStyle, PlayerRole } from '../../../services/api';
import { formatBowlingStyle } from '../../../utils/players';

const BOWLING_ROLES = [PlayerRole.BOWLER, PlayerRole.ALL_ROUNDER];

export function BattingStyleField({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.values(BattingStyle).map(style => ({
    value: style,
    label: t(`cricket.battingStyles.${style}`),
  }));

  return (
    <LabeledControl label={t('players.batting')}>
      <SegmentedTabs role="radio" options={options} value={value} onChange={onChange} />
    </LabeledControl>
  );
}

/** `value` is null for no style. The field then asks for one if `playerRole` bowls. */
export function BowlingStyleField({ value, playerRole, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('players.bowling');
  const isStyleMissing = value === null && BOWLING_ROLES.includes(playerRole);
  const options = [null, ...Object.values(BowlingStyle)].map(style => ({
    value: style,
    label: formatBowlingStyle(style),
  }));

  return (
    <>
      <PickerField
        label={label}
        value={isStyleMissing ? null : formatBowlingStyle(value)}
        placeholder={t('players.form.bowlingPlaceholder')}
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
