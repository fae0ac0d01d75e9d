import moment from 'moment';

import { i18n } from '../locales';

const IST_OFFSET_MINUTES = 330;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

/** Returns `instant` (ISO string, Date, epoch milliseconds or moment) as a moment in IST. */
export function convertToIst(instant) {
  return moment(instant).utcOffset(IST_OFFSET_MINUTES);
}

function formatInIst(instant, pattern) {
  return convertToIst(instant).locale(i18n.language).format(pattern);
}

/** Returns the number of IST midnights between `from` and `to`; negative when `to` is earlier. */
export function countCalendarDays(from, to) {
  return convertToIst(to).startOf('day').diff(convertToIst(from).startOf('day'), 'days');
}

/** "7:00 am" */
export function formatTimeOfDay(instant) {
  return formatInIst(instant, i18n.t('formats.time'));
}

/** "Sun 17 Jan" */
export function formatDate(instant) {
  return formatInIst(instant, i18n.t('formats.date'));
}

/** "Sun 17 Jan, 7:00 am" */
export function formatDateTime(instant) {
  return formatInIst(instant, i18n.t('formats.dateTime'));
}

/** "3 Jan", with the year when `instant` is a year or more from `now`. */
export function formatShortDate(instant, now = Date.now()) {
  const isWithinYear = moment(now).diff(instant, 'years') === 0;
  return formatInIst(
    instant,
    isWithinYear ? i18n.t('formats.shortDate') : i18n.t('formats.shortDateWithYear'),
  );
}

/** "March 2026" */
export function formatMonthYear(instant) {
  return formatInIst(instant, i18n.t('formats.monthYear'));
}

/** `{ weekday: 'Sun', day: '17', month: 'Jan' }` */
export function formatDateParts(instant) {
  return {
    weekday: formatInIst(instant, 'ddd'),
    day: formatInIst(instant, 'D'),
    month: formatInIst(instant, 'MMM'),
  };
}

function formatPastDay(instant, now) {
  const dayCount = countCalendarDays(instant, now);
  if (dayCount === 1) {
    return i18n.t('formats.yesterday');
  }
  return dayCount < DAYS_PER_WEEK ? formatInIst(instant, 'dddd') : formatShortDate(instant, now);
}

/** "Just now", "12 min ago", "3 h ago", "Yesterday", "Thursday", then "3 Jan". */
export function formatTimeSince(instant, now = Date.now()) {
  const minutes = moment(now).diff(instant, 'minutes');
  if (minutes < 1) {
    return i18n.t('formats.justNow');
  }
  if (minutes < MINUTES_PER_HOUR) {
    return i18n.t('formats.minutesAgo', { minutes });
  }
  if (countCalendarDays(instant, now) === 0) {
    return i18n.t('formats.hoursAgo', { hours: moment(now).diff(instant, 'hours') });
  }
  return formatPastDay(instant, now);
}

/** "In 3 days", "Tomorrow", "In 21 h", "In 40 min", then "Started". */
export function formatTimeUntil(instant, now = Date.now()) {
  const minutes = Math.ceil(moment(instant).diff(now, 'minutes', true));
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  if (minutes < 1) {
    return i18n.t('formats.started');
  }
  if (hours < 1) {
    return i18n.t('formats.inMinutes', { minutes });
  }
  if (hours < HOURS_PER_DAY) {
    return i18n.t('formats.inHours', { hours });
  }
  return i18n.t('formats.inDays', { count: countCalendarDays(now, instant) });
}
