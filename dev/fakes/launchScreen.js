export function createFakeLaunchScreen() {
  let isVisible = true;

  return {
    async hide() {
      isVisible = false;
    },

    isVisible: () => isVisible,
  };
}
