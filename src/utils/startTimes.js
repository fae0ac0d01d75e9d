import moment from 'moment';

import { i18n } from '../locales';
import { limits } from '../services/api/generated/limits';
import { convertToIst } from './dates';

const MIN_LEAD_MINUTES = limits.MatchSchedule.startAt.minLeadMinutes;
const EXPIRY_WARNING_MINUTES = 30;
const SATURDAY = 6;
const SUNDAY = 7;
const PRESET_TIMES = [
  { hour: 7, minute: 0 },
  { hour: 15, minute: 30 },
];

function calculateMinutesUntilExpiry(startAt, now) {
  return moment(startAt).diff(now, 'minutes', true) - MIN_LEAD_MINUTES;
}

export function isStartTooSoon(startAt, now) {
  return calculateMinutesUntilExpiry(startAt, now) < 0;
}

export function isExpiringSoon(startAt, now) {
  return calculateMinutesUntilExpiry(startAt, now) <= EXPIRY_WARNING_MINUTES;
}

/** The react-hook-form rules of a start time. */
export const START_TIME_RULES = {
  validate: startAt => !isStartTooSoon(startAt, Date.now()) || i18n.t('errors.start_too_soon'),
};

/** Returns the first IST occurrence of the weekly time that leaves an opponent time to answer. */
function findNextOccurrence({ isoWeekday, hour, minute }, now) {
  const occurrence = convertToIst(now).startOf('day').isoWeekday(isoWeekday).set({ hour, minute });
  while (isExpiringSoon(occurrence, now)) {
    occurrence.add(1, 'week');
  }
  return occurrence;
}

/** Returns the next four weekend morning and afternoon starts as ISO strings, earliest first. */
export function listWeekendStartTimes(now) {
  return [SATURDAY, SUNDAY]
    .flatMap(isoWeekday => PRESET_TIMES.map(time => ({ isoWeekday, ...time })))
    .map(weeklyTime => findNextOccurrence(weeklyTime, now).toISOString())
    .sort();
}

/** Returns the next start, other than `previousStartAt`, on the same weekday at the same time. */
export function repeatStartTime(previousStartAt, now) {
  const previous = convertToIst(previousStartAt);
  const next = findNextOccurrence(
    { isoWeekday: previous.isoWeekday(), hour: previous.hour(), minute: previous.minute() },
    now,
  );
  return (next.isSame(previous) ? next.add(1, 'week') : next).toISOString();
}
