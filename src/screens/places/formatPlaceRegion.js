import { joinDetails } from '../../utils/formatters';

/** Tells apart places of one name: "Pune, Maharashtra · 411038". */
export function formatPlaceRegion({ district, state, pinCode }) {
  return joinDetails(`${district}, ${state}`, pinCode);
}
