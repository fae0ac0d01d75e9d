import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from code that is outside every screen. */
export const navigationRef = createNavigationContainerRef();
