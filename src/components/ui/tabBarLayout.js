import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;

const MIN_BOTTOM_OFFSET = 12;
// Covers the part of the create button that rises above the bar.
const CONTENT_GAP = 16;

/** Returns the distance from the bottom of the screen to the bottom of the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_OFFSET);
}

/** Returns the bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset() {
  return useTabBarOffset() + TAB_BAR_HEIGHT + CONTENT_GAP;
}
