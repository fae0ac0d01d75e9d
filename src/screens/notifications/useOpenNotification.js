import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getNotificationRoute } from '../../services/notifications';
import { useMarkNotificationRead } from './useMarkNotificationRead';

/** Returns `openNotification`, for a row or a local notification's data. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();

  return useCallback(
    notification => {
      const { name, params } = getNotificationRoute(notification);
      navigation.push(name, params);
      markRead(notification);
    },
    [markRead, navigation],
  );
}
