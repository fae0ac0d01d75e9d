import { createContext } from 'react';

/** Holds the function that selection controls call to trigger haptic feedback. */
export const SelectionHapticsContext = createContext(() => {});
