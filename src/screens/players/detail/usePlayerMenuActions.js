import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReportAction } from '../../../hooks/useReportAction';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api, PlayerAction, TargetType } from '../../../services/api';

/** Returns the `ActionMenuSheet` actions that the viewer may take on `player`. */
export function usePlayerMenuActions(player) {
  const reportAction = useReportAction({
    targetType: TargetType.USER,
    targetId: player.id,
    targetName: player.displayName,
  });
  const blockAction = useBlockAction(player);
  const isAllowed = action => player.allowedActions.includes(action);

  return [
    isAllowed(PlayerAction.REPORT) && reportAction,
    isAllowed(PlayerAction.BLOCK) && blockAction,
  ].filter(Boolean);
}

function useBlockAction({ id: userId, displayName: name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('players.block.label');
  const { run, isBusy, isDisabled, restriction } = useWriteAction(api.endpoints.blockUser, {
    confirmation: {
      title: t('players.block.title', { name }),
      message: t('players.block.message'),
      confirmLabel: label,
      isDestructive: true,
    },
    successMessage: t('players.block.success', { name }),
    // The user may have left this screen while the request was pending.
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
    isAllowedWhenSuspended: true,
  });

  return {
    label,
    icon: 'account-cancel-outline',
    isDestructive: true,
    disabled: isDisabled || isBusy,
    description: restriction,
    onPress: () => run({ userId }),
  };
}
