import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Placeholder, PlaceholderBlock, ScalingPressable, ThemedText } from '../../components/ui';
import { avatarSizes, useStyles } from '../../theme';
import { MedalStep } from './MedalStep';
import { useEntryButtonProps } from './useEntryButtonProps';

const PLACEHOLDER_STEP_HEIGHTS = [74, 94, 62];

/** Up to three `entries` in rank order, drawn with the first in the middle. */
export function TopThreeRanks({ entries }) {
  const styles = useStyles(createStyles);
  const [first, second, third] = entries;

  return (
    <View style={styles.row}>
      {[second, first, third].filter(Boolean).map(entry => (
        <MemoizedTopRank key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

export function TopThreePlaceholder() {
  const styles = useStyles(createStyles);

  return (
    <Placeholder style={styles.row}>
      {PLACEHOLDER_STEP_HEIGHTS.map(height => (
        <View key={height} style={[styles.column, styles.placeholderColumn]}>
          <PlaceholderBlock width={avatarSizes.xl} height={avatarSizes.xl} radius="full" />
          <PlaceholderBlock width="70%" height={14} />
          <PlaceholderBlock width="100%" height={height} radius="card" />
        </View>
      ))}
    </Placeholder>
  );
}

function TopRank({ entry }) {
  const styles = useStyles(createStyles);
  const buttonProps = useEntryButtonProps(entry);

  return (
    <ScalingPressable style={styles.column} {...buttonProps}>
      <View style={styles.avatar}>{entry.renderAvatar(entry.rank === 1 ? 'xxl' : 'xl')}</View>
      <ThemedText variant="label" align="center" numberOfLines={2}>
        {entry.name}
      </ThemedText>
      <MedalStep entry={entry} />
    </ScalingPressable>
  );
}

const MemoizedTopRank = memo(TopRank);

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.screenMargin,
    },
    column: { flex: 1, maxWidth: '40%', gap: spacing.iconGap },
    placeholderColumn: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.iconGap },
    avatar: { alignItems: 'center', marginTop: spacing.xs },
  });
