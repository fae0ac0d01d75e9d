import { StyleSheet, View } from 'react-native';

import { ListItem, ThemedText } from '../../components/ui';
import { useStyles } from '../../theme';
import { joinDetails } from '../../utils/formatters';
import { useEntryButtonProps } from './useEntryButtonProps';

/** The row of a `LeaderboardEntry`. `detail` starts the subtitle. */
export function LeaderboardRow({ entry, detail, rankColor = 'onSurfaceMuted' }) {
  const styles = useStyles(createStyles);
  const buttonProps = useEntryButtonProps(entry);

  return (
    <ListItem
      leading={
        <View style={styles.leading}>
          <ThemedText
            variant="label"
            color={rankColor}
            align="center"
            isTabular
            style={styles.rank}
          >
            {entry.rank}
          </ThemedText>
          {entry.renderAvatar('md')}
        </View>
      }
      title={entry.name}
      subtitle={joinDetails(detail, entry.tieBreaker)}
      trailing={
        <ThemedText variant="sectionTitle" isTabular>
          {entry.score}
        </ThemedText>
      }
      {...buttonProps}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    rank: { minWidth: spacing.xxl },
  });
