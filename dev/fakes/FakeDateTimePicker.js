import moment from 'moment';
import { useState } from 'react';
import { Modal, StyleSheet, TextInput, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';

const IST_OFFSET = '+05:30';
const MODES = {
  date: { label: 'Picker date', format: 'YYYY-MM-DD', step: { days: 1 } },
  time: { label: 'Picker time', format: 'HH:mm', step: { minutes: 30 } },
};

function formatFields(instant) {
  const istMoment = moment(instant).locale('en').utcOffset(IST_OFFSET);
  return { date: istMoment.format(MODES.date.format), time: istMoment.format(MODES.time.format) };
}

export function FakeDateTimePicker({
  mode,
  value,
  minimumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}) {
  const styles = createStyles(useTheme());
  const { label, step } = MODES[mode];
  const [fields, setFields] = useState(() => formatFields(value));
  const selection = moment.parseZone(`${fields.date}T${fields.time}${IST_OFFSET}`, moment.ISO_8601);
  const isTooEarly = mode === 'date' && minimumDate && selection.isBefore(minimumDate, 'day');

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text variant="titleMedium">{selection.format('ddd D MMM YYYY, h:mm a')}</Text>
          <View style={styles.row}>
            <Button onPress={() => setFields(formatFields(selection.subtract(step)))}>
              Earlier
            </Button>
            <TextInput
              accessibilityLabel={label}
              value={fields[mode]}
              onChangeText={text => setFields({ ...fields, [mode]: text })}
              style={styles.input}
            />
            <Button onPress={() => setFields(formatFields(selection.add(step)))}>Later</Button>
          </View>
          <View style={styles.row}>
            <Button onPress={onDismiss}>{cancelLabel}</Button>
            <Button
              mode="contained"
              disabled={!selection.isValid() || isTooEarly}
              onPress={() => onConfirm(selection.toDate())}
            >
              {confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const createStyles = ({ colors, fonts }) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.backdrop,
    },
    dialog: { width: 328, gap: 16, padding: 20, borderRadius: 28, backgroundColor: colors.surface },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 8 },
    input: {
      ...fonts.bodyLarge,
      flex: 1,
      minWidth: 0,
      height: 52,
      borderRadius: 12,
      textAlign: 'center',
      color: colors.onSurface,
      backgroundColor: colors.surfaceVariant,
    },
  });
