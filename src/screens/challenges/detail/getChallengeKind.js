/** @returns {'open' | 'directed' | 'counter'} */
export function getChallengeKind({ parent, toClub }) {
  if (parent) {
    return 'counter';
  }
  return toClub ? 'directed' : 'open';
}
