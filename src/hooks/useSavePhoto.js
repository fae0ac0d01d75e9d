import { useTranslation } from 'react-i18next';

import { createUploadBody, getErrorMessage } from '../services/api';
import { useConfirmation } from './useConfirmation';
import { useFeedback } from './useFeedback';
import { useImagePicker } from './useImagePicker';

const REFUSED_IMAGE_CODES = ['invalid_image', 'image_too_large', 'content_too_large'];

/**
 * Returns `savePhoto(photoChange, { upload, remove })`, which applies the value of a `PhotoField`.
 * It reports its own failures and never rejects, because the rest of the form is already saved.
 *
 * @param {string} failureTitle Title of the dialog that offers a retry or another image.
 */
export function useSavePhoto(failureTitle) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const pickImage = useImagePicker();
  const { showError } = useFeedback();

  /** Resolves to the change to try next, or to null. */
  async function reportFailure(error, photoChange) {
    const message = getErrorMessage(error);
    const offerAction = confirmLabel =>
      requestConfirmation({
        title: failureTitle,
        message,
        confirmLabel,
        cancelLabel: t('common.notNow'),
      });

    if (error.isRetryable) {
      return (await offerAction(t('common.retry'))) ? photoChange : null;
    }
    if (REFUSED_IMAGE_CODES.includes(error.code)) {
      const image = (await offerAction(t('photoField.library'))) && (await pickImage('library'));
      return image ? { image } : null;
    }
    showError(message);
    return null;
  }

  return async function savePhoto(photoChange, mutations) {
    if (!photoChange) {
      return;
    }
    const { error } = await (photoChange.image
      ? mutations.upload(createUploadBody(photoChange.image))
      : mutations.remove());
    if (error) {
      await savePhoto(await reportFailure(error, photoChange), mutations);
    }
  };
}
