import { createRoot } from 'react-dom/client';

import { DesktopLayout } from './panel/DesktopLayout';

export function mountPage(rootElement) {
  createRoot(rootElement).render(<DesktopLayout />);
}
