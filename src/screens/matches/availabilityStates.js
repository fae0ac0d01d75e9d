/** How each value of a player's `available` is displayed. */
export const AVAILABILITY_STATES = [
  { value: true, key: 'available', tone: 'primary', icon: 'check-circle', color: 'primary' },
  { value: false, key: 'unavailable', tone: 'error', icon: 'close-circle', color: 'error' },
  {
    value: null,
    key: 'unanswered',
    tone: 'neutral',
    icon: 'help-circle-outline',
    color: 'onSurfaceMuted',
  },
];

export function getAvailabilityState(available) {
  return AVAILABILITY_STATES.find(({ value }) => value === available);
}
