import { limits } from '../services/api';
import { useDebouncedValue } from './useDebouncedValue';

const { minLength: MIN_SEARCH_LENGTH, maxLength: MAX_SEARCH_LENGTH } = limits.searchPlaces.q;

/** Returns `searchText` trimmed once typing pauses, or undefined while it is too short to search. */
export function useSearchTerm(searchText) {
  const characters = [...useDebouncedValue(searchText.trim())].slice(0, MAX_SEARCH_LENGTH);

  return characters.length >= MIN_SEARCH_LENGTH ? characters.join('') : undefined;
}
