import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { BadgeRow } from './StatusBadge';
import { ThemedText } from './ThemedText';

/** The `avatar` and `name` at the top of a `HeroLayout`. `children` are its status badges. */
export function HeroIdentity({ avatar, name, subtitle, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.identity}>
      {avatar}
      <View style={styles.text}>
        <ThemedText role="heading" variant="headline">
          {name}
        </ThemedText>
        <ThemedText variant="subtitle" color="onSurfaceMuted">
          {subtitle}
        </ThemedText>
        <BadgeRow style={styles.badges}>{children}</BadgeRow>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    badges: { marginTop: spacing.iconGap },
  });
