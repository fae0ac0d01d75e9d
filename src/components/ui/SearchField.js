import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MAX_FONT_SCALE, useStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const FIELD_HEIGHT = 48;

/** `placeholder` is also the accessibility label. Remaining props go to the text input. */
export function SearchField({ value, placeholder, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      <TextInput
        mode="outlined"
        role="searchbox"
        aria-label={placeholder}
        value={value}
        placeholder={placeholder}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceMuted}
        style={styles.container}
        outlineStyle={styles.outline}
        contentStyle={styles.input}
        {...inputProps}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" color="onSurfaceMuted" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            color="onSurfaceMuted"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    field: { justifyContent: 'center' },
    container: { height: FIELD_HEIGHT, backgroundColor: colors.surfaceVariant },
    outline: { borderRadius: borderRadii.full },
    input: { paddingHorizontal: sizes.touchTarget },
    searchIcon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
    clearButton: { position: 'absolute', right: spacing.xxs },
  });
