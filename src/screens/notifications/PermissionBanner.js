import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/ui';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePreferences } from '../../hooks/usePreferences';
import { PermissionStatus } from '../../services/statuses';
import { useStyles } from '../../theme';

/** Offers the notification permission to a user who has not switched notifications off. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { areNotificationsEnabled } = usePreferences();
  const { status, requestPermission } = useNotificationPermission();

  if (!areNotificationsEnabled || status === null || status === PermissionStatus.GRANTED) {
    return null;
  }

  return (
    <Banner
      icon="bell-ring-outline"
      title={t('notifications.permission.bannerTitle')}
      message={t('notifications.permission.bannerMessage')}
      actionLabel={
        status === PermissionStatus.BLOCKED
          ? t('common.openSettings')
          : t('notifications.permission.turnOn')
      }
      onAction={requestPermission}
      style={styles.banner}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: { marginTop: spacing.xs, marginHorizontal: spacing.screenMargin },
  });
