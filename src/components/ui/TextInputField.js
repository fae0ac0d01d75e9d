import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { MAX_FONT_SCALE, useStyles, useTheme } from '../../theme';
import { LabeledControl } from './LabeledControl';
import { ThemedText } from './ThemedText';

const MULTILINE_MIN_HEIGHT = 104;

/**
 * Remaining props, including `ref`, go to the text input.
 *
 * @param {object} props
 * @param {number} [props.characterLimit] Shows a counter of code points; it does not truncate.
 * @param {boolean} [props.isInvalid] Draws the error outline when the message is shown elsewhere.
 * @param {boolean} [props.isProminent] Uses large bold figures, for phone numbers and scores.
 */
export function TextInputField({
  label,
  value,
  prefix,
  hint,
  hintIcon,
  error,
  isInvalid = Boolean(error),
  characterLimit,
  isProminent = false,
  align,
  multiline = false,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const counter =
    characterLimit &&
    t('common.characterCount', { length: [...value.trim()].length, limit: characterLimit });

  return (
    <LabeledControl
      label={label}
      hint={hint}
      hintIcon={hintIcon}
      error={error}
      counter={counter}
      style={style}
    >
      <PaperTextInput
        mode="outlined"
        aria-label={label}
        value={value}
        error={isInvalid}
        multiline={multiline}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceMuted}
        style={[styles.container, !multiline && styles.singleLine, { textAlign: align }]}
        outlineStyle={styles.outline}
        contentStyle={[
          styles.input,
          multiline && styles.multiline,
          isProminent && styles.prominent,
        ]}
        render={nativeProps => (
          <PrefixedInput prefix={prefix} isProminent={isProminent} {...nativeProps} />
        )}
        {...inputProps}
      />
    </LabeledControl>
  );
}

// Paper's own affix is hidden while the input is empty and unfocused.
function PrefixedInput({ prefix, isProminent, style, ...nativeProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.inputRow}>
      {prefix && (
        <ThemedText
          weight="bold"
          style={[styles.prefix, isProminent && [styles.prominent, styles.dividedPrefix]]}
        >
          {prefix}
        </ThemedText>
      )}
      <TextInput style={[style, prefix && styles.prefixedInput]} {...nativeProps} />
    </View>
  );
}

const createStyles = ({ colors, fonts, borderRadii, sizes, spacing, typography }) =>
  StyleSheet.create({
    container: { backgroundColor: colors.surfaceVariant },
    singleLine: { height: sizes.control },
    outline: { borderRadius: borderRadii.field },
    inputRow: { flexDirection: 'row', alignItems: 'center' },
    input: { flex: 1, minWidth: 0, paddingHorizontal: spacing.cardPadding },
    multiline: {
      minHeight: MULTILINE_MIN_HEIGHT,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      lineHeight: typography.body.lineHeight,
    },
    prominent: { fontFamily: fonts.bold, fontSize: typography.sectionTitle.fontSize },
    prefix: { marginLeft: spacing.cardPadding },
    dividedPrefix: {
      paddingRight: spacing.sm,
      borderRightWidth: sizes.border,
      borderRightColor: colors.outline,
    },
    prefixedInput: { paddingLeft: spacing.sm },
  });
