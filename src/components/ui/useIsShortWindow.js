import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 760;

export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
