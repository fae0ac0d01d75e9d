import { useTranslation } from 'react-i18next';

import { SwitchField, ThemedText } from '../../../components/ui';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { usePreferences } from '../../../hooks/usePreferences';
import { PermissionStatus } from '../../../services/statuses';
import { PermissionItem } from './PermissionItem';

export function NotificationsItem() {
  const { t } = useTranslation();
  const { areNotificationsEnabled, updatePreferences } = usePreferences();
  const { status, requestPermission } = useNotificationPermission();
  const isGranted = status === PermissionStatus.GRANTED;
  const isOn = areNotificationsEnabled && isGranted;
  const stateLabel = isOn ? t('settings.notifications.on') : t('settings.notifications.off');

  async function handleChange(isEnabled) {
    updatePreferences({ areNotificationsEnabled: isEnabled });
    if (isEnabled && !isGranted) {
      await requestPermission();
    }
  }

  return (
    <PermissionItem
      icon="bell-outline"
      title={t('common.notifications')}
      value={status && stateLabel}
    >
      <ThemedText variant="bodySmall" color="onSurfaceVariant">
        {t('settings.notifications.message')}
      </ThemedText>
      <SwitchField
        label={t('settings.notifications.label')}
        description={t('settings.notifications.description')}
        value={isOn}
        onChange={handleChange}
      />
    </PermissionItem>
  );
}
