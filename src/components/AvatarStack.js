import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';
import { ProfileAvatar } from './ProfileAvatar';
import { ThemedText } from './ui';

const DEFAULT_MAX_COUNT = 4;

/** Overlaps the first `maxCount` of `players`. With `totalCount` it also counts the rest. */
export function AvatarStack({ players, maxCount = DEFAULT_MAX_COUNT, totalCount = 0 }) {
  const styles = useStyles(createStyles);
  const displayedPlayers = players.slice(0, maxCount);
  const remainingCount = totalCount - displayedPlayers.length;

  return (
    <View style={styles.stack}>
      {displayedPlayers.map((player, index) => (
        <View key={player.id} style={[styles.ring, index > 0 && styles.overlapping]}>
          <ProfileAvatar player={player} size="sm" />
        </View>
      ))}
      {remainingCount > 0 && (
        <ThemedText variant="label" color="onSurfaceMuted" style={styles.remainingCount}>
          {`+${remainingCount}`}
        </ThemedText>
      )}
    </View>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    stack: { flexDirection: 'row', alignItems: 'center' },
    ring: {
      padding: sizes.activeBorder,
      borderRadius: borderRadii.full,
      backgroundColor: colors.surface,
    },
    overlapping: { marginLeft: -spacing.xs },
    remainingCount: { marginLeft: spacing.iconGap },
  });
