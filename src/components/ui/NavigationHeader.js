import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

const MIN_TITLE_SCALE = 0.7;
const LEADING_ICONS = { back: 'arrow-left', close: 'close' };

/**
 * @param {object} props
 * @param {'back' | 'close'} [props.variant]
 * @param {React.ReactNode} [props.actions] Icon buttons.
 * @param {React.ReactNode} [props.trailing] A button or chip, aligned with the screen margin.
 */
export function NavigationHeader({ title, variant = 'back', actions, trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton
        icon={LEADING_ICONS[variant]}
        label={variant === 'close' ? t('common.close') : t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title && (
          <ThemedText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={MIN_TITLE_SCALE}
          >
            {title}
          </ThemedText>
        )}
      </View>
      {actions}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.header,
      paddingHorizontal: spacing.iconGap,
    },
    title: { flex: 1, paddingHorizontal: spacing.xxs },
    trailing: { maxWidth: '40%', marginRight: spacing.screenMargin - spacing.iconGap },
  });
