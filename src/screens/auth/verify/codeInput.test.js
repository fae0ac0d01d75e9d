import { parseCodeInput } from './codeInput';

it.each([
  ['appends a typed digit', '48', '482', '482'],
  ['removes a deleted digit', '482916', '48291', '48291'],
  ['ignores a typed letter', '48', '48a', '48'],
  ['converts a Devanagari digit', '48', '48२', '482'],
  ['accepts a code pasted with a space', '', '482 916', '482916'],
  ['finds the code in a pasted message', '', 'For 10 minutes your code is 482916.', '482916'],
  ['replaces typed digits with a pasted code', '11', '11482916', '482916'],
  ['starts a new code after a complete one', '482916', '4829167', '7'],
  ['ignores a pasted number that is too long', '48', '489800000012', '48'],
])('%s', (_, previousCode, inputText, expectedCode) => {
  expect(parseCodeInput(previousCode, inputText)).toBe(expectedCode);
});
