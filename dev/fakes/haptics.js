export function createFakeHaptics() {
  const feedbackTypes = [];

  return {
    playFeedback(feedbackType) {
      feedbackTypes.push(feedbackType);
    },

    getPlayedFeedback: () => feedbackTypes,
  };
}
