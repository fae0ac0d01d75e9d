import { useTranslation } from 'react-i18next';

import { ImagePickerStatus } from '../services/statuses';
import { useConfirmation } from './useConfirmation';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Returns `pickImage('camera' | 'library')`, which calls `onPick` or explains the failure. */
export function useImagePicker(onPick) {
  const { t } = useTranslation();
  const { imagePicker, links } = useServices();
  const { showError } = useFeedback();
  const requestConfirmation = useConfirmation();

  async function offerSystemSettings(source) {
    const isConfirmed = await requestConfirmation({
      title: t(`photoField.permissionTitles.${source}`),
      message: t('photoField.permissionMessage'),
      confirmLabel: t('photoField.openSettings'),
    });
    if (isConfirmed) {
      await links.openSettings();
    }
  }

  return async function pickImage(source) {
    const { status, image } = await imagePicker.pickImage(source);
    if (status === ImagePickerStatus.PICKED) {
      onPick(image);
    } else if (status === ImagePickerStatus.PERMISSION_DENIED) {
      await offerSystemSettings(source);
    } else if (status === ImagePickerStatus.FAILED) {
      showError(t('photoField.failed'));
    }
  };
}
