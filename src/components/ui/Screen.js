import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

/** The root of a screen. Headers and `ActionBar` apply the safe-area insets themselves. */
export function Screen({ children }) {
  const styles = useStyles(createStyles);

  return <View style={styles.screen}>{children}</View>;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
