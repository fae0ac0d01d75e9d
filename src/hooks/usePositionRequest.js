import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationStatus } from '../services/statuses';
import { useDeviceLocation } from './useDeviceLocation';
import { useFeedback } from './useFeedback';
import { useSystemSettingsPrompt } from './useSystemSettingsPrompt';

/** Backs a "Use my current location" control: `run` calls `onPosition` or explains the failure. */
export function usePositionRequest(onPosition) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const offerSystemSettings = useSystemSettingsPrompt();
  const { requestPosition } = useDeviceLocation();
  const [isBusy, setIsBusy] = useState(false);

  async function handleResult({ status, position }) {
    if (position) {
      await onPosition(position);
    } else if (status === LocationStatus.BLOCKED) {
      await offerSystemSettings({
        title: t('places.locationBlocked.title'),
        message: t('places.locationBlocked.message'),
        confirmLabel: t('common.openSettings'),
      });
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
