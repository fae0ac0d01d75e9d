import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, useTheme, useTypography } from '../../theme';

/**
 * @param {object} props
 * @param {string} [props.variant] Key of `theme.typography`.
 * @param {string} [props.color] Key of `theme.colors`.
 * @param {'regular' | 'semiBold' | 'bold' | 'extraBold'} [props.weight] Overrides the variant's.
 * @param {boolean} [props.isTabular] Uses figures of equal width.
 */
export function ThemedText({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { fonts, typography } = useTypography(textProps.children);
  const textStyle = [
    typography[variant],
    { color: colors[color], textAlign: align },
    weight && { fontFamily: fonts[weight] },
    isTabular && styles.tabular,
    style,
  ];

  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={textStyle} {...textProps} />;
}

/** An emphasized run inside a `ThemedText`, whose size and color it inherits. */
export function TextSpan({ weight = 'bold', color, ...textProps }) {
  const { colors } = useTheme();
  const { fonts } = useTypography(textProps.children);
  const textStyle = [{ fontFamily: fonts[weight] }, color && { color: colors[color] }];

  return <Text style={textStyle} {...textProps} />;
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
