import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationStatus } from '../services/statuses';
import { useConfirmation } from './useConfirmation';
import { useDeviceLocation } from './useDeviceLocation';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Backs a "Use my current location" control: `run` calls `onPosition` or explains the failure. */
export function usePositionRequest(onPosition) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useServices();
  const { showError } = useFeedback();
  const requestConfirmation = useConfirmation();
  const { requestPosition } = useDeviceLocation();
  const [isBusy, setIsBusy] = useState(false);

  async function offerSystemSettings() {
    const isConfirmed = await requestConfirmation({
      title: t('places.locationBlocked.title'),
      message: t('places.locationBlocked.message'),
      confirmLabel: t('places.locationBlocked.openSettings'),
    });
    if (isConfirmed) {
      await links.openSettings();
    }
  }

  async function handleResult({ status, position }) {
    if (position) {
      await onPosition(position);
    } else if (status === LocationStatus.BLOCKED) {
      await offerSystemSettings();
    } else {
      showError(t(`places.locationFailures.${status}`));
    }
  }

  async function run() {
    setIsBusy(true);
    const result = await requestPosition();
    // A fix can take 10 s, during which the user may leave the screen.
    if (navigation.isFocused()) {
      await handleResult(result);
    }
    setIsBusy(false);
  }

  return { run, isBusy };
}
