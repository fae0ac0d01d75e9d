// Screen transitions and Paper's fades set state from their own timers, which no test can wrap in
// act(). React's warning stays on for every other component.
const ANIMATED_COMPONENT_NAMES = ['StackView', 'BottomTabView', 'Animated(View)'];

const { error: logError, warn: logWarning } = console;

console.error = (format, ...args) => {
  const isActWarning = String(format).includes('not wrapped in act');
  if (!(isActWarning && ANIMATED_COMPONENT_NAMES.includes(args[0]))) {
    logError(format, ...args);
  }
};

// @gorhom/bottom-sheet passes dependency arrays, and Reanimated warns about each on every render.
console.warn = (message, ...args) => {
  if (!String(message).includes('Dependencies should only be used on the web')) {
    logWarning(message, ...args);
  }
};
