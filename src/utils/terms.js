import { i18n } from '../locales';
import { formatDateTime } from './dates';
import { formatEntryFee } from './formatters';

/** Returns only the terms of a challenge or a match. */
export function pickTerms({
  startAt,
  overs,
  ballType,
  venueName,
  venueLat,
  venueLng,
  entryFeeInr,
}) {
  return { startAt, overs, ballType, venueName, venueLat, venueLng, entryFeeInr };
}

/** Returns the text of each term that a counter can change. */
export function formatTerms({ startAt, overs, venueName, entryFeeInr }) {
  return {
    time: formatDateTime(startAt),
    overs: i18n.t('cricket.overCount', { count: overs }),
    venue: venueName,
    fee: formatEntryFee(entryFeeInr),
  };
}

/** Returns all of `terms` as the lines of a shared message. */
export function formatTermsMessage(terms) {
  const ball = i18n.t(`challenges.terms.balls.${terms.ballType}`);
  return i18n.t('challenges.share.terms', { ...formatTerms(terms), ball });
}

export function isVenueMoved(previousTerms, { venueLat, venueLng }) {
  return previousTerms.venueLat !== venueLat || previousTerms.venueLng !== venueLng;
}

export function buildVenueValue({ venueName, venueLat, venueLng }) {
  return { name: venueName, lat: venueLat, lng: venueLng };
}

export function buildVenueRequest({ name, lat, lng }) {
  return { venueName: name, venueLat: lat, venueLng: lng };
}
