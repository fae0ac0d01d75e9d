import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/**
 * Asks before any back action removes a screen that has unsaved changes. `allowRemoval` lifts the
 * guard at once, for a navigation that precedes the render in which `hasUnsavedChanges` is false.
 */
export function useDiscardConfirmation({ hasUnsavedChanges, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isRemovalAllowedRef = useRef(false);

  useEffect(() => {
    isRemovalAllowedRef.current = false;
  }, [hasUnsavedChanges]);

  function confirmDiscard() {
    return requestConfirmation({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      cancelLabel: t('form.discard.cancel'),
      isDestructive: true,
    });
  }

  function allowRemoval() {
    isRemovalAllowedRef.current = true;
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isRemovalAllowedRef.current || (await confirmDiscard())) {
      onDiscard();
      navigation.dispatch(data.action);
    }
  });

  return { allowRemoval };
}
