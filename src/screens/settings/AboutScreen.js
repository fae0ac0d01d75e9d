import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroCard, Icon, ListCard, ThemedText } from '../../components/ui';
import { useStyles } from '../../theme';
import { CREDITS_URL, PRIVACY_URL, TERMS_URL } from '../../utils/links';
import { WebPageItem } from './items/WebPageItem';
import { SettingsLayout } from './SettingsLayout';

const PAGES = [
  { name: 'terms', icon: 'file-document-outline', url: TERMS_URL },
  { name: 'privacy', icon: 'lock-outline', url: PRIVACY_URL },
  { name: 'credits', icon: 'map-outline', url: CREDITS_URL },
];

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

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
          <WebPageItem
            key={name}
            url={url}
            icon={icon}
            title={t(`settings.about.titles.${name}`)}
            subtitle={t(`settings.about.descriptions.${name}`)}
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
