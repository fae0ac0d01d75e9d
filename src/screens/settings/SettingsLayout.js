import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationHeader, Screen, ThemedText } from '../../components/ui';
import { APP_VERSION } from '../../config';
import { useStyles } from '../../theme';

/** A scrolling column of cards that ends with the app's version. */
export function SettingsLayout({ title, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  return (
    <Screen>
      <NavigationHeader title={title} />
      <ScrollView>
        <View style={[styles.content, { marginBottom: insets.bottom }]}>
          {children}
          <ThemedText variant="subtitle" color="onSurfaceMuted" align="center">
            {t('settings.version', { version: APP_VERSION })}
          </ThemedText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: {
      gap: spacing.md,
      paddingBottom: spacing.xxl,
      paddingHorizontal: spacing.screenMargin,
    },
  });
