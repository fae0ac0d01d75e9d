import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import { ThemedText } from './ThemedText';

/** The top of a tab: `title` or a `leading` element, with `children` at the trailing edge. */
export function TabHeader({ title, leading, children }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      {leading ? (
        <View style={styles.leading}>{leading}</View>
      ) : (
        <ThemedText
          role="heading"
          variant="tabTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.header,
      paddingHorizontal: spacing.screenMargin,
    },
    leading: { flexGrow: 1 },
    // The padding holds Devanagari vowel signs, which extend beyond the line box.
    title: { flex: 1, padding: spacing.xs, marginLeft: -spacing.xs },
  });
