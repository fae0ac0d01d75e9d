import { useTranslation } from 'react-i18next';

import { useWriteAction } from '../../hooks/useWriteAction';

/**
 * Returns an `ActionMenuSheet` action that asks for confirmation and then calls `endpoint`.
 *
 * @param {string} action The `ClubAction` or `MemberAction` whose texts are shown.
 * @param {object} options
 * @param {string} options.name The club or player that the texts name.
 */
export function useMenuAction(
  action,
  { endpoint, args, name, icon, isDestructive, isAllowedWhenSuspended },
) {
  const { t } = useTranslation();
  const label = t(`clubs.actions.labels.${action}`);
  const { run, isBusy, isDisabled, restriction } = useWriteAction(endpoint, {
    confirmation: {
      title: t(`clubs.actions.titles.${action}`, { name }),
      message: t(`clubs.actions.messages.${action}`),
      confirmLabel: label,
      isDestructive,
    },
    successMessage: t(`clubs.actions.successes.${action}`, { name }),
    isAllowedWhenSuspended,
  });

  return {
    label,
    icon,
    isDestructive,
    disabled: isDisabled || isBusy,
    description: restriction,
    onPress: () => run(args),
  };
}
