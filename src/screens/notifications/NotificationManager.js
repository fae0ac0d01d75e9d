import { useEffect } from 'react';

import { useRealtimeConnection } from '../../hooks/useRealtimeConnection';
import { useServices } from '../../hooks/useServices';
import { useListRemindersQuery } from '../../services/api';
import { useLiveNotifications } from './useLiveNotifications';
import { useOpenNotification } from './useOpenNotification';
import { usePermissionPrompt } from './usePermissionPrompt';
import { useReminderScheduling } from './useReminderScheduling';

/** Runs the socket and the local notifications for as long as it is mounted. */
export function NotificationManager() {
  const { localNotifications } = useServices();
  const remindersQuery = useListRemindersQuery();
  const displayEventNotification = useLiveNotifications();
  const openNotification = useOpenNotification();

  useRealtimeConnection(displayEventNotification);
  useReminderScheduling(remindersQuery);
  usePermissionPrompt({ hasReminders: remindersQuery.data?.reminders.length > 0 });
  useEffect(
    () => localNotifications.subscribeToPresses(openNotification),
    [localNotifications, openNotification],
  );

  return null;
}
