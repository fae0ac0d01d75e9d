import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../../../theme';

const DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };

export function IosPickerSheet({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  ...pickerProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <SafeAreaProvider style={styles.scrim}>
        <Pressable
          accessible={false}
          accessibilityRole="none"
          onPress={onDismiss}
          style={styles.dismissArea}
        />
        <SafeAreaView edges={['bottom']} onAccessibilityEscape={onDismiss} style={styles.sheet}>
          <View style={styles.toolbar}>
            <Button contentStyle={styles.button} onPress={onDismiss}>
              {cancelLabel}
            </Button>
            <Button
              mode="contained"
              contentStyle={styles.button}
              onPress={() => onConfirm(selectedDate)}
            >
              {confirmLabel}
            </Button>
          </View>
          <NativeDateTimePicker
            {...pickerProps}
            testID="date-time-picker"
            mode={mode}
            display={DISPLAY_BY_MODE[mode]}
            value={selectedDate}
            onValueChange={(event, date) => setSelectedDate(date)}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            style={styles.picker}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    dismissArea: { flex: 1 },
    sheet: {
      borderTopLeftRadius: borderRadii.sheet,
      borderTopRightRadius: borderRadii.sheet,
      backgroundColor: colors.surface,
    },
    toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.lg },
    button: { minHeight: sizes.touchTarget },
    picker: { alignSelf: 'center' },
  });
