import { formatShortName } from './formatShortName';

it.each([
  ['Sagar Patil', 'Sagar'],
  ['K. Ravi', 'K. Ravi'],
  ['KL Rahul Rao', 'KL Rahul'],
  ['मो. इमरान खान', 'मो. इमरान'],
  ['प्रिया', 'प्रिया'],
])('shortens "%s" to "%s"', (displayName, expectedName) => {
  expect(formatShortName(displayName)).toBe(expectedName);
});
