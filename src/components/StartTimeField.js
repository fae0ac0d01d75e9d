import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../hooks/useCurrentTime';
import { useServices } from '../hooks/useServices';
import { useStyles } from '../theme';
import { convertToIst, formatDate, formatDateParts, formatTimeOfDay } from '../utils/dates';
import { joinDetails } from '../utils/formatters';
import { listWeekendStartTimes } from '../utils/startTimes';
import {
  LabeledControl,
  PickerField,
  ScalingPressable,
  ThemedText,
  useSelectionHandler,
} from './ui';

/**
 * Picks a match's start in IST. `value` is an ISO string. The presets are the coming weekend's, or
 * those of the week of `proposedStartAt`.
 */
export function StartTimeField({ value, onChange, error, proposedStartAt }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const styles = useStyles(createStyles);
  const now = useCurrentTime();
  const [pickerMode, setPickerMode] = useState(null);
  const weekStartAt = convertToIst(proposedStartAt ?? now).startOf('isoWeek');

  function confirmPicker(date) {
    setPickerMode(null);
    onChange(convertToIst(date).startOf('minute').toISOString());
  }

  return (
    <LabeledControl label={t('startTime.label')} error={error}>
      <View style={styles.row}>
        <PickerField
          aria-label={t('startTime.date')}
          value={formatDate(value)}
          icon="calendar"
          trailingIcon={null}
          isInvalid={Boolean(error)}
          onPress={() => setPickerMode('date')}
          style={styles.date}
        />
        <PickerField
          aria-label={t('startTime.time')}
          value={formatTimeOfDay(value)}
          icon="clock-outline"
          trailingIcon={null}
          isInvalid={Boolean(error)}
          onPress={() => setPickerMode('time')}
          style={styles.time}
        />
      </View>
      <View style={[styles.row, styles.presets]}>
        {listWeekendStartTimes(Math.max(now, weekStartAt.valueOf())).map(startAt => (
          <StartTimePreset
            key={startAt}
            startAt={startAt}
            isSelected={convertToIst(startAt).isSame(value)}
            onSelect={onChange}
          />
        ))}
      </View>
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
    </LabeledControl>
  );
}

function StartTimePreset({ startAt, isSelected, onSelect }) {
  const styles = useStyles(createStyles);
  const handlePress = useSelectionHandler(() => onSelect(startAt));
  const { weekday, day } = formatDateParts(startAt);
  const dayLabel = `${weekday} ${day}`;
  const timeLabel = formatTimeOfDay(startAt);

  return (
    <ScalingPressable
      role="radio"
      aria-label={joinDetails(dayLabel, timeLabel)}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.preset, isSelected && styles.selectedPreset]}
    >
      <ThemedText variant="caption" color={isSelected ? 'onPrimaryContainer' : 'onSurfaceMuted'}>
        {dayLabel}
      </ThemedText>
      <ThemedText
        variant="label"
        color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
        align="center"
      >
        {timeLabel}
      </ThemedText>
    </ScalingPressable>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    date: { flex: 1 },
    time: { minWidth: '40%' },
    presets: { marginTop: spacing.xxs },
    preset: {
      flex: 1,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      paddingVertical: spacing.iconGap,
      paddingHorizontal: spacing.xxs,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      borderRadius: borderRadii.field,
      backgroundColor: colors.surface,
    },
    selectedPreset: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  });
