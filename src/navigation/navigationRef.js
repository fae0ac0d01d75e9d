import { createNavigationContainerRef } from '@react-navigation/native';

/** Gives tests and the preview access to the navigation state. Screens use `useNavigation`. */
export const navigationRef = createNavigationContainerRef();
