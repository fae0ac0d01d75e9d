import { limits } from '../../../services/api';
import { convertToAsciiDigits } from '../../../utils/convertToAsciiDigits';

export const CODE_LENGTH = limits.VerifyCodeRequest.code.maxLength;

const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

const extractDigits = text => text.replace(/\D/g, '');

/**
 * Returns the code after the input's text changed from `previousCode` to `inputText`. A pasted
 * code, alone or inside a message, replaces `previousCode`; so do digits that do not fit after it.
 */
export function parseCodeInput(previousCode, inputText) {
  const text = convertToAsciiDigits(inputText);
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const [pastedCode] = addedText.match(CODE_PATTERN) ?? [];
  const candidates = [pastedCode ?? extractDigits(text), extractDigits(addedText), previousCode];
  return candidates.find(code => code.length <= CODE_LENGTH);
}
