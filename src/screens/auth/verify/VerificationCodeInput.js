import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { ThemedText } from '../../../components/ui';
import { useStyles, useTheme } from '../../../theme';
import { CODE_LENGTH, parseCodeInput } from './codeInput';

const BOX_HEIGHT = 60;
// iOS delivers no touches to a fully transparent view.
const INPUT_OPACITY = 0.02;
// Keeps the text left of any tap, so that the caret is always placed at its end.
const INPUT_FONT_SIZE = 1;
const SMS_AUTOFILL_HINT = Platform.select({ android: 'sms-otp', default: 'one-time-code' });

/** One invisible text input covers the digit boxes, so that paste and SMS autofill work. */
export function VerificationCodeInput({ ref, value, isInvalid, onChange }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text) {
    const code = parseCodeInput(value, text);
    if (code !== value) {
      onChange(code);
    }
  }

  return (
    <View>
      <DigitBoxes code={value} isFocused={isFocused} isInvalid={isInvalid} />
      <TextInput
        ref={ref}
        accessibilityLabel={t('auth.code.label')}
        accessibilityHint={t('auth.code.hint')}
        autoFocus
        autoComplete={SMS_AUTOFILL_HINT}
        caretHidden
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

function DigitBoxes({ code, isFocused, isInvalid }) {
  const styles = useStyles(createStyles);
  const activeIndex = isFocused ? code.length : null;

  return (
    <View aria-hidden style={styles.boxes}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.box, index === activeIndex && styles.active, isInvalid && styles.invalid]}
        >
          <ThemedText variant="headline" isTabular>
            {code[index]}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    input: { color: colors.transparent, fontSize: INPUT_FONT_SIZE, opacity: INPUT_OPACITY },
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: BOX_HEIGHT,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      borderRadius: borderRadii.field,
      backgroundColor: colors.surfaceVariant,
    },
    active: { borderWidth: sizes.activeBorder, borderColor: colors.primary },
    invalid: { borderWidth: sizes.activeBorder, borderColor: colors.error },
  });
