import { useContext } from 'react';

import { ServicesContext } from '../services/ServicesContext';

/** Returns the platform adapters that the entry point passed to `App`. */
export function useServices() {
  return useContext(ServicesContext);
}
