const WORD_SEPARATOR_PATTERN = /[\s.]+/;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** Returns the first letters of the first and last words of `name`; empty if it has no letter. */
export function extractInitials(name) {
  const [firstInitial = '', ...otherInitials] = name
    .split(WORD_SEPARATOR_PATTERN)
    .flatMap(word => word.match(LETTER_OR_DIGIT_PATTERN) ?? []);

  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}
