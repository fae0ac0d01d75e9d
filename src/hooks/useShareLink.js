import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/**
 * Returns `shareLink({ text, link, viewRef })`, which opens the share sheet with `text` followed by
 * `link`. With `viewRef` it attaches an image of that view.
 */
export function useShareLink() {
  const { t } = useTranslation();
  const { share } = useServices();
  const { showError } = useFeedback();

  return function shareLink({ text, link, viewRef }) {
    const message = `${text}\n${link}`;
    const request = viewRef ? share.shareViewImage(viewRef, message) : share.shareText(message);
    return request.catch(() => showError(t('sharing.failed')));
  };
}
