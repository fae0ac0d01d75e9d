import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useStyles } from '../../theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

const TOAST_DURATION_MS = 4000;
// Clears the floating tab bar and a pinned action bar.
const BOTTOM_OFFSET = 88;

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'highlight' },
  info: { name: 'information', color: 'inverseOnSurface' },
  error: { name: 'alert-circle', color: 'inverseError' },
};

/**
 * Appears on mount and calls `onDismiss` after `TOAST_DURATION_MS`.
 *
 * @param {{ message: string, tone?: 'success' | 'info' | 'error', onDismiss: () => void }} props
 */
export function ToastSnackbar({ message, tone = 'success', onDismiss }) {
  const styles = useStyles(createStyles);

  // iOS has no live regions, so VoiceOver reads only an explicit announcement.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <KeyboardStickyView style={styles.overlay}>
      <Snackbar visible duration={TOAST_DURATION_MS} onDismiss={onDismiss} style={styles.toast}>
        <View accessible role="alert" style={styles.content}>
          <Icon {...TONE_ICONS[tone]} />
          <ThemedText
            variant="bodySmall"
            weight="semiBold"
            color="inverseOnSurface"
            style={styles.message}
          >
            {message}
          </ThemedText>
        </View>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const createStyles = ({ borderRadii, spacing }) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: BOTTOM_OFFSET,
      left: 0,
      pointerEvents: 'none',
    },
    toast: { marginHorizontal: spacing.screenMargin, borderRadius: borderRadii.card },
    content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    message: { flex: 1 },
  });
