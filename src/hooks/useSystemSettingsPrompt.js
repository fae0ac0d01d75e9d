import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';

/** Returns `offerSystemSettings(dialog)`, which opens them once the user confirms `dialog`. */
export function useSystemSettingsPrompt() {
  const { links } = useServices();
  const requestConfirmation = useConfirmation();

  return async function offerSystemSettings(dialog) {
    if (await requestConfirmation(dialog)) {
      await links.openSettings();
    }
  };
}
