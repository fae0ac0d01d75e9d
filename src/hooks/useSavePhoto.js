import { useTranslation } from 'react-i18next';

import { createUploadBody, getErrorMessage } from '../services/api';
import { useConfirmation } from './useConfirmation';
import { useFeedback } from './useFeedback';

/**
 * Returns `savePhoto(photoChange, { upload, remove })`, which applies the value of a `PhotoField`.
 * It reports its own failures and never rejects, because the rest of the form is already saved.
 *
 * @param {string} failureTitle Title of the dialog that offers a retry.
 */
export function useSavePhoto(failureTitle) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showError } = useFeedback();

  async function reportFailure(error, retryRequest) {
    const message = getErrorMessage(error);
    if (!error.isRetryable) {
      showError(message);
      return;
    }
    const labels = { confirmLabel: t('common.retry'), cancelLabel: t('common.notNow') };
    if (await requestConfirmation({ title: failureTitle, message, ...labels })) {
      await retryRequest();
    }
  }

  return async function savePhoto(photoChange, mutations) {
    if (!photoChange) {
      return;
    }
    const { error } = await (photoChange.image
      ? mutations.upload(createUploadBody(photoChange.image))
      : mutations.remove());
    if (error) {
      await reportFailure(error, () => savePhoto(photoChange, mutations));
    }
  };
}
