/** The fields of a `TrustBreakdown` that add up to the score. */
export const TRUST_PARTS = [
  { name: 'participation', icon: 'cricket' },
  { name: 'attendance', icon: 'calendar-check-outline' },
  { name: 'sportsmanship', icon: 'handshake-outline' },
  { name: 'performance', icon: 'trophy-outline' },
];

export function formatTrustPoints({ points, maxPoints }) {
  return `${points}/${maxPoints}`;
}
