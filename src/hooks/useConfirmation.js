import { createContext, useContext } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which opens a dialog and resolves to whether the user confirmed.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
