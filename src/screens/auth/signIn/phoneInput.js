import { convertToAsciiDigits } from '../../../utils/convertToAsciiDigits';
import { formatPhone } from '../../../utils/formatters';

export const COUNTRY_CODE = '+91';

// The prefixes are optional, so a ten-digit number that starts with 91 keeps those digits.
const MOBILE_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

/** Returns the Indian mobile number in `text` in E.164 format, or null. */
export function parsePhone(text) {
  const match = convertToAsciiDigits(text)
    .replace(/[^\d+]/g, '')
    .match(MOBILE_NUMBER_PATTERN);
  return match && COUNTRY_CODE + match[1];
}

/** Formats a complete number as "98000 00012". Any other `text` is returned unchanged. */
export function formatPhoneInput(text) {
  const phone = parsePhone(text);
  return phone ? formatPhone(phone).replace(`${COUNTRY_CODE} `, '') : text;
}
