import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroCard, Icon, ListCard, ListItem, ThemedText } from '../../components/ui';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useStyles } from '../../theme';
import { CONTACT_URL, CREDITS_URL, PRIVACY_URL, TERMS_URL } from '../../utils/links';
import { SettingsLayout } from './SettingsLayout';

const PAGES = [
  { name: 'terms', icon: 'file-document-outline', url: TERMS_URL },
  { name: 'privacy', icon: 'lock-outline', url: PRIVACY_URL },
  { name: 'credits', icon: 'map-outline', url: CREDITS_URL },
  { name: 'contact', icon: 'email-outline', url: CONTACT_URL },
];

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openUrl = useOpenUrl(t('settings.about.openFailed'));

  return (
    <SettingsLayout title={t('settings.about.title')}>
      <HeroCard style={styles.summary}>
        <Icon name="shield-check" size="xl" color="primary" />
        <ThemedText variant="title">{t('settings.about.heading')}</ThemedText>
        <ThemedText variant="bodySmall" color="onSurfaceMuted">
          {t('settings.about.message')}
        </ThemedText>
      </HeroCard>
      <ListCard>
        {PAGES.map(({ name, icon, url }) => (
          <ListItem
            key={name}
            role="link"
            icon={icon}
            title={t(`settings.about.titles.${name}`)}
            subtitle={t(`settings.about.descriptions.${name}`)}
            trailing={<Icon name="open-in-new" color="onSurfaceMuted" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListCard>
    </SettingsLayout>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    summary: { gap: spacing.iconGap, padding: spacing.xl },
  });
