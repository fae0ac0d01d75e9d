import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { PermissionStatus } from '../services/statuses';
import { markTagsStale } from '../store/staleTagsSlice';
import { subscribeToForeground } from '../utils/subscribeToForeground';
import { useServices } from './useServices';

/**
 * `status` is null until it has been read. `requestPermission` opens the system settings when the
 * system no longer shows its prompt.
 */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { links, localNotifications } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const updateStatus = () => localNotifications.getPermissionStatus().then(setStatus);
    updateStatus();
    return subscribeToForeground(updateStatus);
  }, [localNotifications]);

  async function requestPermission() {
    if (status === PermissionStatus.BLOCKED) {
      await links.openSettings();
      return;
    }
    setStatus(await localNotifications.requestPermission());
    // Reminders are scheduled when their query responds.
    dispatch(markTagsStale(['notifications']));
  }

  return { status, requestPermission };
}
