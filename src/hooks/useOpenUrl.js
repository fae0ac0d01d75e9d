import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Returns `openUrl(url)`, which shows `failureMessage` when no app handles `url`. */
export function useOpenUrl(failureMessage) {
  const { links } = useServices();
  const { showError } = useFeedback();

  return url => links.openUrl(url).catch(() => showError(failureMessage));
}
