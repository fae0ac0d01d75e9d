import { i18n } from '../locales';

const MIN_DISPLAYED_DISTANCE_KM = 0.1;
const WHOLE_NUMBER_DISTANCE_KM = 10;
// Matches each digit that a comma follows in lakh and crore grouping: 12,34,567.
const INDIAN_GROUPING_PATTERN = /\d(?=(\d{2})*\d{3}$)/g;

/** "12,34,567" */
export function formatInteger(value) {
  return String(value).replace(INDIAN_GROUPING_PATTERN, '$&,');
}

/** "₹1,500", or "Free" at 0. */
export function formatEntryFee(entryFeeInr) {
  if (entryFeeInr === 0) {
    return i18n.t('formats.free');
  }
  return `₹${formatInteger(entryFeeInr)}`;
}

/** "3.2 km" or "25 km"; null when `distanceKm` is null or undefined. */
export function formatDistance(distanceKm) {
  if (typeof distanceKm !== 'number') {
    return null;
  }
  const fractionDigits = distanceKm < WHOLE_NUMBER_DISTANCE_KM ? 1 : 0;
  const distance = Number(Math.max(distanceKm, MIN_DISPLAYED_DISTANCE_KM).toFixed(fractionDigits));
  return i18n.t('formats.distance', { distance });
}

/** "Baner" from the label "Baner, Pune". */
export function formatLocalityName(localityLabel) {
  return localityLabel.split(', ')[0];
}

/** "164/6" */
export function formatScore(runs, wickets) {
  return `${runs}/${wickets}`;
}

/** "82", or "New" while `club.isNew`. */
export function formatTrustScore(club) {
  return club.isNew ? i18n.t('cricket.newClub') : String(Math.round(club.trustScore));
}

/** "67%" from a `ratio` of 0 to 1, or a dash when it is null. */
export function formatPercentage(ratio) {
  return ratio === null ? '–' : `${Math.round(ratio * 100)}%`;
}

/** "+91 90000 00001" from an E.164 or ten-digit `phone`. */
export function formatPhone(phone) {
  return phone.replace(/^(?:\+91)?(\d{5})(\d{5})$/, '+91 $1 $2');
}

/** Joins independent facts with a middle dot, skipping the missing ones. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
