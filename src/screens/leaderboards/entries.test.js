import { splitTopEntries } from './entries';

const createEntries = ranks => ranks.map(rank => ({ rank }));

it.each([
  { ranks: [1, 2, 3, 4], topRanks: [1, 2, 3], otherRanks: [4] },
  { ranks: [1, 1, 1, 1], topRanks: [1, 1, 1], otherRanks: [1] },
  { ranks: [1, 3, 4], topRanks: [1, 3], otherRanks: [4] },
  { ranks: [4, 5], topRanks: [], otherRanks: [4, 5] },
  { ranks: [1], topRanks: [1], otherRanks: [] },
])('takes $topRanks from $ranks', ({ ranks, topRanks, otherRanks }) => {
  const { topEntries, otherEntries } = splitTopEntries(createEntries(ranks));

  expect(topEntries).toMatchObject(createEntries(topRanks));
  expect(otherEntries).toEqual(createEntries(otherRanks));
});

it('marks a tie with an entry below the top three', () => {
  const { topEntries } = splitTopEntries(createEntries([1, 2, 3, 3]));

  expect(topEntries).toMatchObject([{ isTied: false }, { isTied: false }, { isTied: true }]);
});
