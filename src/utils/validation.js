import { convertToAsciiDigits } from './convertToAsciiDigits';

const WHOLE_NUMBER_PATTERN = /^(₹|Rs\.?)?\s*\d+((,\d{2,3})*,\d{3})?(\/-)?$/i;
// Zero-width spaces and direction marks, which arrive with pasted text.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Counts code points as the server does in a name: without invisible or surplus spacing. */
export function countCharacters(text) {
  return [
    ...text
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(/[^\S\n]+/g, ' ')
      .trim(),
  ].length;
}

/** Parses "1,500", "₹1500" or "Rs. 500/-". Any other text, such as "500.50" or "1e3", gives NaN. */
export function parseWholeNumber(inputText) {
  const text = convertToAsciiDigits(inputText).replace(INVISIBLE_CHARACTERS, '').trim();
  return WHOLE_NUMBER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** Builds react-hook-form rules from a text field's entry in the generated `limits`. */
export function createTextRules({ minLength = 0, maxLength }, message) {
  return {
    validate: text => {
      const length = countCharacters(text);
      return (length >= minLength && length <= maxLength) || message;
    },
  };
}

/** Builds react-hook-form rules from an integer field's entry in the generated `limits`. */
export function createWholeNumberRules({ minimum, maximum }, message) {
  return {
    validate: text => {
      const number = parseWholeNumber(text);
      return (number >= minimum && number <= maximum) || message;
    },
  };
}
