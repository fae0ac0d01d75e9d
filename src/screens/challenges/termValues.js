import { buildVenueRequest, buildVenueValue } from '../../utils/terms';
import { parseWholeNumber } from '../../utils/validation';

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
    ...buildVenueRequest(venue),
    entryFeeInr: parseWholeNumber(normalizeEntryFee(entryFeeInr)),
    note,
  };
}
