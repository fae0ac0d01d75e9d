import { ScrollView, StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

/** Wraps its chips, or with `isScrollable` scrolls them across the full screen width. */
export function ChipRow({ isScrollable = false, children }) {
  const styles = useStyles(createStyles);

  if (!isScrollable) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
    scrollView: { flexGrow: 0, flexShrink: 0 },
    scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin },
  });
