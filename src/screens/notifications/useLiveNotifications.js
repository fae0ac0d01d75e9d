import { useDispatch } from 'react-redux';

import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { api, EventType } from '../../services/api';
import { buildLiveNotification } from '../../services/notifications';
import { PermissionStatus } from '../../services/statuses';

/** Returns the handler that shows the notification of a realtime event in the system tray. */
export function useLiveNotifications() {
  const dispatch = useDispatch();
  const { localNotifications } = useServices();
  const { areNotificationsEnabled } = usePreferences();

  return async function displayEventNotification({ type, refId: notificationId }) {
    if (type !== EventType.NOTIFICATION_CREATED || !areNotificationsEnabled) {
      return;
    }
    if ((await localNotifications.getPermissionStatus()) !== PermissionStatus.GRANTED) {
      return;
    }
    const { data: notification } = await dispatch(
      api.endpoints.getNotification.initiate({ notificationId }, { subscribe: false }),
    );
    if (notification) {
      await localNotifications.displayNotification(buildLiveNotification(notification));
    }
  };
}
