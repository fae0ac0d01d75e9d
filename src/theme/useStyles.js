import { useMemo } from 'react';

import { useTheme } from './ThemeProvider';

/** Returns `createStyles(theme)`, memoized. `createStyles` must be a module-level function. */
export function useStyles(createStyles) {
  const theme = useTheme();

  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
