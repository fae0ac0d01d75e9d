import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../hooks/useCurrentTime';
import { useServices } from '../hooks/useServices';
import { useStyles } from '../theme';
import { convertToIst, formatDate, formatDateParts, formatTime } from '../utils/dates';
import { listWeekendStartTimes } from '../utils/startTimes';
import { Chip, ChipRow, Field, SelectField } from './ui';

/** Picks a match's start in IST. `value` is an ISO string. */
export function StartTimeField({ value, onChange, error }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const styles = useStyles(createStyles);
  const now = useCurrentTime();
  const [pickerMode, setPickerMode] = useState(null);

  function confirmPicker(date) {
    setPickerMode(null);
    onChange(convertToIst(date).startOf('minute').toISOString());
  }

  return (
    <Field label={t('startTime.label')} error={error}>
      <View style={styles.row}>
        <SelectField
          aria-label={t('startTime.date')}
          value={formatDate(value)}
          icon="calendar"
          trailingIcon={null}
          onPress={() => setPickerMode('date')}
          style={styles.date}
        />
        <SelectField
          aria-label={t('startTime.time')}
          value={formatTime(value)}
          icon="clock-outline"
          trailingIcon={null}
          onPress={() => setPickerMode('time')}
          style={styles.time}
        />
      </View>
      <WeekendPresets now={now} value={value} onChange={onChange} />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={new Date(value)}
          minimumDate={new Date(now)}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmPicker}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </Field>
  );
}

function WeekendPresets({ now, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.presets}>
      <ChipRow isScrollable>
        {listWeekendStartTimes(now).map(startAt => (
          <Chip
            key={startAt}
            role="radio"
            label={t('startTime.preset', {
              ...formatDateParts(startAt),
              time: formatTime(startAt),
            })}
            isSelected={convertToIst(startAt).isSame(value)}
            onPress={() => onChange(startAt)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    date: { flex: 1 },
    time: { minWidth: '40%' },
    presets: { marginHorizontal: -spacing.screenMargin },
  });
