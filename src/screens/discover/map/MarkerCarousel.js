import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsShortWindow } from '../../../components/ui';
import { useStyles, useTheme } from '../../../theme';
import { ResultCard } from '../cards/ResultCard';
import { useNearbyListQuery } from '../queries';
import { PendingQueryCard } from './PanelCard';

/** The clubs or challenges of `marker`. With several, the edge of the next card is visible. */
export function MarkerCarousel({ search, marker }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const frame = useSafeAreaFrame();
  const isShortWindow = useIsShortWindow();
  const query = useNearbyListQuery(search, marker.cell);

  if (!query.currentData) {
    return <PendingQueryCard query={query} />;
  }

  const fullWidth = frame.width - 2 * spacing.screenMargin;
  const cardWidth = query.items.length > 1 ? fullWidth - spacing.md : fullWidth;

  return (
    <FlatList
      horizontal
      data={query.items}
      renderItem={({ item }) => (
        <View style={[styles.card, { width: cardWidth }]}>
          <ResultCard segment={search.segment} item={item} isCompact={isShortWindow} />
        </View>
      )}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ borderRadii, boxShadows, spacing }) =>
  StyleSheet.create({
    // The list clips its content, so its bottom padding holds the cards' shadow.
    list: { marginBottom: spacing.sm - spacing.xxxl },
    content: {
      alignItems: 'flex-end',
      gap: spacing.sm,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xxxl,
      paddingHorizontal: spacing.screenMargin,
    },
    card: { borderRadius: borderRadii.card, boxShadow: boxShadows.floating },
  });
