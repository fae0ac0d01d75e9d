import { useDebouncedValue } from './useDebouncedValue';

const MIN_SEARCH_LENGTH = 2;

/** Returns `searchText` trimmed once typing pauses, or undefined while it is too short to search. */
export function useSearchTerm(searchText) {
  const searchTerm = useDebouncedValue(searchText.trim());

  return [...searchTerm].length >= MIN_SEARCH_LENGTH ? searchTerm : undefined;
}
