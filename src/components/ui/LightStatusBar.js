import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Turns the status bar's content white while its screen is focused. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
