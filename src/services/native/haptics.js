import { trigger } from 'react-native-haptic-feedback';

const EFFECT_BY_FEEDBACK_TYPE = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export const haptics = {
  playFeedback: feedbackType => trigger(EFFECT_BY_FEEDBACK_TYPE[feedbackType]),
};
