import { useState } from 'react';
import { Portal } from 'react-native-paper';

import { SheetPanel } from './SheetPanel';

/**
 * A bottom sheet sized to its content. `onClose` is called on a backdrop press, a downward swipe
 * and Android's back button. `children` render in a portal, outside the screen's route, and scroll
 * under `title` and `toolbar`.
 */
export function ModalSheet({ isVisible, ...panelProps }) {
  // The panel stays mounted until its closing animation ends.
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  if (!isMounted) {
    return null;
  }

  return (
    <Portal>
      <SheetPanel isVisible={isVisible} onHidden={() => setIsMounted(false)} {...panelProps} />
    </Portal>
  );
}
