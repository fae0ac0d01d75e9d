import { extractInitials } from './initials';

describe('extractInitials', () => {
  it.each([
    ['Rohan Deshmukh', 'RD'],
    ['  rohan  anil  deshmukh ', 'RD'],
    ['K. Ravi', 'KR'],
    ['K.Ravi', 'KR'],
    ["Joel D'Souza", 'JD'],
    ['प्रिया', 'प'],
    ['सुमित यादव', 'सय'],
    ['🏏 Baner 🔥Blasters', 'BB'],
    ['11 Stars', '1S'],
    ['🏏🔥', ''],
  ])('reduces "%s" to "%s"', (name, expected) => {
    expect(extractInitials(name)).toBe(expected);
  });
});
