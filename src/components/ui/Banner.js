import { StyleSheet, View } from 'react-native';

import { tones, useStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { ThemedText } from './ThemedText';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** @param {{ tone?: 'primary' | 'neutral' | 'warning' | 'error' }} props */
export function Banner({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size="lg" color={foreground} />
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.content}
        >
          <BannerText title={title} message={message} color={foreground} />
        </View>
        {actionLabel && (
          <ScalingPressable onPress={onAction} style={styles.action}>
            <ThemedText variant="label" color={foreground} style={styles.underlined}>
              {actionLabel}
            </ThemedText>
          </ScalingPressable>
        )}
      </View>
    </View>
  );
}

function BannerText({ title, message, color }) {
  if (!title) {
    return (
      <ThemedText variant="subtitle" weight="semiBold" color={color}>
        {message}
      </ThemedText>
    );
  }

  return (
    <>
      <ThemedText variant="rowTitle" weight="bold" color={color}>
        {title}
      </ThemedText>
      <ThemedText variant="subtitle" color="onSurfaceVariant">
        {message}
      </ThemedText>
    </>
  );
}

const createStyles = ({ borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: borderRadii.field,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
    },
    // An action that needs more than the remaining width wraps below the text.
    content: { flexGrow: 1, flexBasis: '68%' },
    action: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      maxWidth: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      marginVertical: -spacing.md,
    },
    underlined: { textDecorationLine: 'underline' },
  });
