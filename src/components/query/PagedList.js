import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { ListPlaceholder, useTabBarInset } from '../ui';
import { PagedListFooter } from './PagedListFooter';
import { hasQueryContent, QueryFallback } from './QueryFallback';
import { QueryRefreshControl } from './QueryRefreshControl';

// FlashList otherwise keeps the first visible row in position, which hides rows added above it.
const CONTENT_POSITION_OPTIONS = { disabled: true };

const getItemId = item => item.id;

// FlashList reports the end once, so the request has to outlast a running refetch or a failure.
function useNextPageRequest({ currentData, hasNextPage, isFetching, isError, fetchNextPage }) {
  const [requestedCursor, setRequestedCursor] = useState(null);
  const nextCursor = currentData?.pages.at(-1).nextCursor;
  const isDue = hasNextPage && nextCursor === requestedCursor && !isFetching && !isError;

  useEffect(() => {
    if (isDue) {
      fetchNextPage();
    }
  }, [fetchNextPage, isDue]);

  return () => setRequestedCursor(nextCursor);
}

/**
 * A FlashList over `usePagedQuery` with every state of `QueryView`, paging and pull to refresh.
 * Rows get the screen margin. Other props go to FlashList.
 *
 * @param {object} props
 * @param {React.ReactNode} props.emptyView Shown when the list loaded and has no rows.
 * @param {'row' | 'card'} [props.variant] Sets the gap between rows and the placeholder's shape.
 * @param {object[]} [props.data] Replaces `query.items`, for example to add section headers.
 */
export function PagedList({
  query,
  emptyView,
  renderItem,
  variant = 'row',
  data = query.items,
  ...listProps
}) {
  const styles = useStyles(createStyles);
  const tabBarInset = useTabBarInset();
  const requestNextPage = useNextPageRequest(query);
  const hasContent = hasQueryContent(query);
  const rows = hasContent ? data : [];
  const fallback = (
    <QueryFallback query={query} placeholder={<ListPlaceholder variant={variant} />} />
  );

  const renderRow = useCallback(
    itemInfo => <View style={styles[variant]}>{renderItem(itemInfo)}</View>,
    [renderItem, styles, variant],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getItemId}
      onStartReached={query.truncatePages}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      refreshControl={<QueryRefreshControl query={query} />}
      ListEmptyComponent={hasContent ? emptyView : fallback}
      ListFooterComponent={
        hasContent && query.hasNextPage ? <PagedListFooter query={query} /> : null
      }
      contentContainerStyle={[rows.length === 0 && styles.fill, { paddingBottom: tabBarInset }]}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    fill: { flexGrow: 1 },
    row: { paddingHorizontal: spacing.screenMargin },
    card: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.md },
  });
