import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { api } from '../../services/api';
import { getNotificationRoute } from '../../services/notifications';

/** Returns `openNotification`, for a row or a local notification's data. A reminder has no `id`. */
export function useOpenNotification() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useCallback(
    ({ id, read, ...target }) => {
      const { name, params } = getNotificationRoute(target);
      navigation.push(name, params);
      if (id && !read) {
        const { markNotificationRead } = api.endpoints;
        dispatch(markNotificationRead.initiate({ notificationId: id }, { track: false }));
      }
    },
    [dispatch, navigation],
  );
}
