import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { buildScheduledNotification } from '../../services/notifications';
import { PermissionStatus } from '../../services/statuses';

/** Replaces the scheduled reminders after each response, and when a preference changes. */
export function useReminderScheduling({ data, fulfilledTimeStamp }) {
  const { language } = useTranslation().i18n;
  const { localNotifications } = useServices();
  const { areNotificationsEnabled } = usePreferences();

  useEffect(() => {
    let isCurrent = true;

    async function scheduleReminders(reminders) {
      const permissionStatus = await localNotifications.getPermissionStatus();
      const allowedReminders = permissionStatus === PermissionStatus.GRANTED ? reminders : [];
      if (isCurrent) {
        const notifications = allowedReminders.map(buildScheduledNotification);
        await localNotifications.replaceScheduledNotifications(notifications);
      }
    }

    // Without a response, the reminders of the previous launch stay scheduled.
    const reminders = areNotificationsEnabled ? data?.reminders : [];
    if (reminders) {
      scheduleReminders(reminders);
    }
    return () => {
      isCurrent = false;
    };
  }, [areNotificationsEnabled, data, fulfilledTimeStamp, language, localNotifications]);
}
