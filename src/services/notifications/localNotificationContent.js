import { i18n } from '../../locales';
import { formatDateTime, formatTimeOfDay } from '../../utils/dates';
import { NotificationSubject } from '../api';
import { formatNotificationText } from './notificationText';

// An equal id replaces the displayed notification, so the server's "result due" notification and
// the reminder for the same match appear once.
function buildLocalId({ type, refId, player }) {
  return [type, refId, player?.id].filter(Boolean).join(':');
}

/** @param {import('../api/generated/types').NotificationResponse} notification */
export function buildLiveNotification(notification) {
  const { id, type, subject, refId } = notification;

  return {
    id: buildLocalId(notification),
    title: i18n.t(`notifications.subjects.${subject}`),
    body: formatNotificationText(notification),
    data: { id, type, subject, refId },
    channel: { id: 'updates', name: i18n.t('notifications.channels.updates') },
  };
}

/** @param {import('../api/generated/types').Reminder} reminder */
export function buildScheduledNotification(reminder) {
  const { type, startAt } = reminder;
  const data = { type, subject: NotificationSubject.MATCH, refId: reminder.matchId };

  return {
    id: buildLocalId(data),
    title: i18n.t(`notifications.reminderTitles.${type}`),
    body: i18n.t(`notifications.reminderBodies.${type}`, {
      homeClub: reminder.homeClubName,
      awayClub: reminder.awayClubName,
      venue: reminder.venueName,
      dateTime: formatDateTime(startAt),
      time: formatTimeOfDay(startAt),
    }),
    data,
    channel: { id: 'reminders', name: i18n.t('notifications.channels.reminders') },
    triggerAt: Date.parse(reminder.triggerAt),
  };
}
