import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { Routes } from '../../../navigation/routes';
import { MatchAction } from '../../../services/api';
import { isActionAllowed } from '../matchSelectors';
import { useMatchWriteAction } from './useMatchWriteAction';

function useWriteMenuAction(match, action, { icon, textKey = action }) {
  const { t } = useTranslation();
  const writeAction = useMatchWriteAction(match, action, textKey);

  return {
    action,
    icon,
    label: writeAction.label,
    description: writeAction.restriction ?? t(`matches.menu.hints.${textKey}`),
    isDestructive: writeAction.isDestructive,
    disabled: writeAction.isDisabled || writeAction.isBusy,
    onPress: writeAction.run,
  };
}

function useRescheduleMenuAction(match) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restriction = useWriteRestriction();

  return {
    action: MatchAction.PROPOSE_RESCHEDULE,
    icon: 'calendar-clock',
    label: t('matches.reschedule.title'),
    description: restriction ?? t('matches.menu.hints.propose_reschedule'),
    disabled: restriction !== null,
    onPress: () => navigation.navigate(Routes.RESCHEDULE_MATCH, { matchId: match.id }),
  };
}

/** Returns the `ActionMenuSheet` actions that the server allows a captain of `match`. */
export function useMatchMenuActions(match, onContactPress) {
  const { t } = useTranslation();
  const isCancellationFree = useCurrentTime() < Date.parse(match.freeCancellationEndsAt);
  const menuActions = [
    {
      action: MatchAction.SHARE_PHONE,
      icon: 'phone-outline',
      label: t('matches.contact.title'),
      description: t('matches.menu.hints.share_phone'),
      onPress: onContactPress,
    },
    useRescheduleMenuAction(match),
    useWriteMenuAction(match, MatchAction.PROPOSE_CALL_OFF, { icon: 'weather-pouring' }),
    useWriteMenuAction(match, MatchAction.CLAIM_NO_SHOW, { icon: 'account-off-outline' }),
    useWriteMenuAction(match, MatchAction.CANCEL, {
      icon: 'calendar-remove-outline',
      textKey: isCancellationFree ? 'cancel_early' : 'cancel_late',
    }),
  ];

  return menuActions.filter(({ action }) => isActionAllowed(match, action));
}
