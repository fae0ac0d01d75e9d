import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';
import { ClubLogo } from './ClubLogo';
import { TrustBadge } from './TrustBadge';
import { ThemedText } from './ui';

/** The first row of a card about `club`. `badge` replaces the trust badge. */
export function ClubCardHeader({ club, subtitle, badge }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <ClubLogo club={club} size="lg" />
      <View style={styles.text}>
        <ThemedText weight="bold" numberOfLines={2}>
          {club.name}
        </ThemedText>
        <ThemedText variant="subtitle" color="onSurfaceMuted" numberOfLines={2}>
          {subtitle}
        </ThemedText>
      </View>
      {badge ?? <TrustBadge club={club} />}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
  });
