import { StyleSheet, View } from 'react-native';

import { ListItem, StatusBadge, ThemedText } from '../../components/ui';
import { useStyles } from '../../theme';
import { formatInteger, joinDetails } from '../../utils/formatters';
import { useEntryButtonProps } from './useEntryButtonProps';

// A longer rank in large type leaves too little width for the name.
const MAX_ENLARGED_RANK = 999;

/** The row of a `LeaderboardEntry`. `detail` starts the subtitle. */
export function LeaderboardRow({ entry, detail, isPinned = false }) {
  const styles = useStyles(createStyles);
  const buttonProps = useEntryButtonProps(entry);

  return (
    <ListItem
      leading={
        <View style={styles.leading}>
          <ThemedText
            variant={isPinned && entry.rank <= MAX_ENLARGED_RANK ? 'sectionTitle' : 'label'}
            color={isPinned ? 'highlight' : 'onSurfaceMuted'}
            align="center"
            isTabular
            style={styles.rank}
          >
            {formatInteger(entry.rank)}
          </ThemedText>
          {entry.renderAvatar('md')}
        </View>
      }
      title={entry.name}
      titleLineCount={isPinned ? 1 : 2}
      subtitle={joinDetails(detail, entry.tieBreaker)}
      trailing={<Score entry={entry} />}
      {...buttonProps}
    />
  );
}

function Score({ entry: { score, scoreUnit } }) {
  const styles = useStyles(createStyles);

  if (!scoreUnit) {
    return <StatusBadge tone="neutral" label={score} />;
  }

  return (
    <View style={styles.score}>
      <ThemedText variant="sectionTitle" isTabular>
        {score}
      </ThemedText>
      <ThemedText variant="caption" color="onSurfaceMuted" style={styles.scoreUnit}>
        {scoreUnit}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    rank: { minWidth: spacing.xxl },
    score: { alignItems: 'flex-end' },
    scoreUnit: { marginTop: -spacing.xxs },
  });
