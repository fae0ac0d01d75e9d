import { useTranslation } from 'react-i18next';

import { ImagePickerStatus } from '../services/statuses';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useSystemSettingsPrompt } from './useSystemSettingsPrompt';

/**
 * Returns `pickImage('camera' | 'library')`, which resolves to the image, or to null after a
 * cancellation or a failure. It explains a failure itself.
 */
export function useImagePicker() {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const { showError } = useFeedback();
  const offerSystemSettings = useSystemSettingsPrompt();

  return async function pickImage(source) {
    const { status, image } = await imagePicker.pickImage(source);
    if (status === ImagePickerStatus.PICKED) {
      return image;
    }
    if (status === ImagePickerStatus.PERMISSION_DENIED) {
      await offerSystemSettings({
        title: t(`photoField.permissionTitles.${source}`),
        message: t('photoField.permissionMessage'),
        confirmLabel: t('common.openSettings'),
      });
    } else if (status === ImagePickerStatus.TOO_LARGE) {
      showError(t('errors.image_too_large'));
    } else if (status === ImagePickerStatus.FAILED) {
      showError(t('photoField.failed'));
    }
    return null;
  };
}
