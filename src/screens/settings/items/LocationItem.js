import { useTranslation } from 'react-i18next';

import { Banner, Button, ThemedText } from '../../../components/ui';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { LocationStatus } from '../../../services/statuses';
import { PermissionItem } from './PermissionItem';

const PROMPTABLE_STATUSES = [LocationStatus.NOT_ASKED, LocationStatus.DENIED];
const SYSTEM_SETTING_STATUSES = [LocationStatus.BLOCKED, LocationStatus.SWITCHED_OFF];

export function LocationItem() {
  const { t } = useTranslation();
  const { homeLocality } = useSignedInUser();
  const { status, isLocating, requestPosition } = useDeviceLocation();

  return (
    <PermissionItem
      icon="map-marker-outline"
      title={t('settings.location.title')}
      value={status && t(`settings.location.statuses.${status}`)}
    >
      <ThemedText variant="bodySmall" color="onSurfaceVariant">
        {t('settings.location.message', { locality: homeLocality })}
      </ThemedText>
      {SYSTEM_SETTING_STATUSES.includes(status) && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t(`settings.location.instructions.${status}`)}
        />
      )}
      {PROMPTABLE_STATUSES.includes(status) && (
        <Button
          icon="crosshairs-gps"
          label={t('settings.location.allow')}
          isBusy={isLocating}
          onPress={requestPosition}
        />
      )}
    </PermissionItem>
  );
}
