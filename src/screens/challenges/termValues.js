import { parseWholeNumber } from '../../utils/validation';

export function buildVenueValue({ venueName, venueLat, venueLng }) {
  return { name: venueName, lat: venueLat, lng: venueLng };
}

/** Converts the API's terms to the values of the form's fields. */
export function buildTermValues(terms) {
  return {
    startAt: terms.startAt,
    overs: String(terms.overs),
    venue: buildVenueValue(terms),
    entryFeeInr: terms.entryFeeInr === 0 ? '' : String(terms.entryFeeInr),
  };
}

/** An empty fee field means a free match. */
export function normalizeEntryFee(text) {
  return text.trim() || '0';
}

/** Converts valid form values to the request fields that a challenge and a counter share. */
export function buildTermsRequest({ startAt, overs, venue, entryFeeInr, note }) {
  return {
    startAt,
    overs: parseWholeNumber(overs),
    venueName: venue.name,
    venueLat: venue.lat,
    venueLng: venue.lng,
    entryFeeInr: parseWholeNumber(normalizeEntryFee(entryFeeInr)),
    note,
  };
}
