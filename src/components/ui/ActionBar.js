import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';

/** Holds a screen's main actions below its scrolling content. */
export function ActionBar({ children, onLayout }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: sizes.border,
      borderTopColor: colors.outline,
      backgroundColor: colors.background,
    },
    content: {
      gap: spacing.md,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.screenMargin,
    },
  });
