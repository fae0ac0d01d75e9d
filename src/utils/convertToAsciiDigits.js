const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Replaces the Devanagari digits in `text`, which Hindi and Marathi keyboards produce. */
export function convertToAsciiDigits(text) {
  return text.replace(/[०-९]/g, digit => DEVANAGARI_DIGITS.indexOf(digit));
}
