import { useTranslation } from 'react-i18next';

import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { OUTSIDE_INDIA_CAUSE, useSearchCenter } from '../../hooks/useSearchCenter';
import { useServices } from '../../hooks/useServices';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { LocationStatus } from '../../services/statuses';
import { Banner } from '../ui';

/** Says why the home locality replaces the device position, with the action that fixes the cause. */
export function LocationBanner({ style }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { homePlace } = useSignedInUser();
  const { fallbackCause } = useSearchCenter();
  const { isLocating, requestPosition } = useDeviceLocation();

  if (!fallbackCause) {
    return null;
  }

  function getActionLabel() {
    if (fallbackCause === OUTSIDE_INDIA_CAUSE) {
      return undefined;
    }
    return isLocating ? t('places.locating') : t(`places.banner.actions.${fallbackCause}`);
  }

  const isFirstRequest = fallbackCause === LocationStatus.NOT_ASKED;

  return (
    <Banner
      tone={isFirstRequest ? 'primary' : 'warning'}
      icon={isFirstRequest ? 'crosshairs-gps' : 'map-marker-off-outline'}
      message={t(`places.banner.messages.${fallbackCause}`, { locality: homePlace.name })}
      actionLabel={getActionLabel()}
      onAction={fallbackCause === LocationStatus.BLOCKED ? links.openSettings : requestPosition}
      style={style}
    />
  );
}
