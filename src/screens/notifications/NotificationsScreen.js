import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WriteButton } from '../../components/form';
import { PagedList } from '../../components/query';
import { Button, EmptyView, Screen, TabHeader, ThemedText } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useWriteAction } from '../../hooks/useWriteAction';
import { DiscoverSegment, Routes } from '../../navigation/routes';
import { api, useGetUnreadCountQuery } from '../../services/api';
import { useStyles } from '../../theme';
import { groupNotifications } from './groupNotifications';
import { NotificationListItem } from './NotificationListItem';
import { PermissionBanner } from './PermissionBanner';

// The grouped rows are new objects on each render, but their notifications are not.
const MemoizedListItem = memo(NotificationListItem);

const getRowType = row => (row.dayGroup ? 'dayGroup' : 'notification');

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const now = useCurrentTime();
  const query = usePagedQuery(api.endpoints.listNotifications);

  useScrollToTop(listRef);

  function renderRow({ item: { dayGroup, notification } }) {
    return dayGroup ? (
      <DayGroupHeading dayGroup={dayGroup} />
    ) : (
      <MemoizedListItem notification={notification} now={now} />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.notifications')}>
        <MarkAllReadButton />
      </TabHeader>
      <PagedList
        ref={listRef}
        query={query}
        data={groupNotifications(query.items, now)}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={PermissionBanner}
        emptyView={
          <EmptyView
            illustration="bell"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          >
            <Button
              label={t('notifications.empty.action')}
              variant="tonal"
              onPress={() =>
                navigation.navigate(Routes.DISCOVER, { segment: DiscoverSegment.CLUBS })
              }
            />
          </EmptyView>
        }
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation();
  const { data } = useGetUnreadCountQuery();
  const markAllRead = useWriteAction(api.endpoints.markAllNotificationsRead, {
    isAllowedWhenSuspended: true,
  });

  if (!data?.unreadCount) {
    return null;
  }

  return (
    <WriteButton
      action={markAllRead}
      label={t('notifications.markAllRead')}
      variant="text"
      size="small"
    />
  );
}

function DayGroupHeading({ dayGroup }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <ThemedText role="heading" variant="overline" color="onSurfaceMuted" style={styles.heading}>
      {t(`notifications.groups.${dayGroup}`)}
    </ThemedText>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  });
