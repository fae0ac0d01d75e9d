import { countCalendarDays } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

function getDayGroup(notification, now) {
  const dayCount = countCalendarDays(notification.createdAt, now);
  if (dayCount <= 0) {
    return 'today';
  }
  return dayCount < DAYS_PER_WEEK ? 'thisWeek' : 'earlier';
}

/** Returns list rows: `{ id, dayGroup }` before the `{ id, notification }` rows of that group. */
export function groupNotifications(notifications, now) {
  const dayGroups = notifications.map(notification => getDayGroup(notification, now));

  return notifications.flatMap((notification, index) => {
    const dayGroup = dayGroups[index];
    const row = { id: notification.id, notification };
    return dayGroup === dayGroups[index - 1] ? [row] : [{ id: dayGroup, dayGroup }, row];
  });
}
