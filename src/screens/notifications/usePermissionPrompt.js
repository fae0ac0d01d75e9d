import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../hooks/useConfirmation';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePreferences } from '../../hooks/usePreferences';
import { PermissionStatus } from '../../services/statuses';

/**
 * Explains and requests the notification permission once, when the user first has a match to be
 * reminded of. It waits for the tabs to be in front, so that it interrupts no form or dialog.
 */
export function usePermissionPrompt({ hasReminders }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirmation();
  const { status, requestPermission } = useNotificationPermission();
  const { areNotificationsEnabled, hasSeenNotificationPrompt, updatePreferences } =
    usePreferences();
  const isFirstRequest = status === PermissionStatus.NOT_ASKED && !hasSeenNotificationPrompt;
  const isPromptDue = isFirstRequest && areNotificationsEnabled && hasReminders && isFocused;

  const showPrompt = useEffectEvent(async () => {
    updatePreferences({ hasSeenNotificationPrompt: true });
    const isConfirmed = await requestConfirmation({
      title: t('notifications.permission.promptTitle'),
      message: t('notifications.permission.promptMessage'),
      confirmLabel: t('notifications.permission.turnOn'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await requestPermission();
    }
  });

  useEffect(() => {
    if (isPromptDue) {
      showPrompt();
    }
  }, [isPromptDue]);
}
