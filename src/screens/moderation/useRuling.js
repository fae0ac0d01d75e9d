import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../hooks/useConfirmation';
import { useWriteAction } from '../../hooks/useWriteAction';
import { api, RulingType } from '../../services/api';

const ENDPOINTS = {
  [RulingType.DISMISS]: api.endpoints.dismissReports,
  [RulingType.HIDE]: api.endpoints.hideContent,
  [RulingType.UNDO_HIDE]: api.endpoints.undoRuling,
  [RulingType.UNDO_SUSPENSION]: api.endpoints.undoRuling,
  [RulingType.ADOPT_RESULT]: api.endpoints.adoptResult,
  [RulingType.RECORD_NO_SHOW]: api.endpoints.recordNoShow,
  [RulingType.ABANDON_MATCH]: api.endpoints.abandonMatch,
};

/**
 * Returns the write action of a `RulingType`. Its `run` takes the endpoint's arguments plus
 * `name`, the item, match or club that the confirmation dialog names.
 */
export function useRuling(type) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const action = useWriteAction(ENDPOINTS[type], {
    successMessage: t(`moderation.rulings.successes.${type}`),
  });

  async function run({ name, ...args }) {
    const isConfirmed = await requestConfirmation({
      title: t(`moderation.rulings.titles.${type}`, { name }),
      message: t(`moderation.rulings.messages.${type}`, { name }),
      confirmLabel: t(`moderation.rulings.confirmLabels.${type}`),
      isDestructive: type === RulingType.RECORD_NO_SHOW,
    });
    if (isConfirmed) {
      await action.run(args);
    }
  }

  return { ...action, run };
}
