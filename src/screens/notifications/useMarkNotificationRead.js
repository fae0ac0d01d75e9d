import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { api } from '../../services/api';

/** Returns `markRead(notification)`. It skips a reminder, which has no `id`. */
export function useMarkNotificationRead() {
  const dispatch = useDispatch();

  return useCallback(
    ({ id, read }) => {
      if (id && !read) {
        const { markNotificationRead } = api.endpoints;
        dispatch(markNotificationRead.initiate({ notificationId: id }, { track: false }));
      }
    },
    [dispatch],
  );
}
