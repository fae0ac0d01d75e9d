import { useContext } from 'react';

import { SelectionHapticsContext } from './SelectionHapticsContext';

/** Returns `onSelect` preceded by the selection haptic. */
export function useSelectionHandler(onSelect) {
  const playSelectionFeedback = useContext(SelectionHapticsContext);

  return selection => {
    playSelectionFeedback();
    onSelect(selection);
  };
}
