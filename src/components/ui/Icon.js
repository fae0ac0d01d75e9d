import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { iconSizes, useTheme } from '../../theme';

/** A decorative Material Design icon. `size` is a key of `iconSizes`, `color` of `theme.colors`. */
export function Icon({ name, size = 'md', color = 'onSurface' }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />
  );
}
