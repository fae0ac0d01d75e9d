import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s feedback as the %s effect', (feedbackType, expectedEffect) => {
  haptics.playFeedback(feedbackType);

  expect(trigger).toHaveBeenLastCalledWith(expectedEffect);
});
