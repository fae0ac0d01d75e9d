import { useTranslation } from 'react-i18next';

import { WriteButton } from '../../components/form';
import { PlayerListItem } from '../../components/PlayerListItem';
import { useWriteAction } from '../../hooks/useWriteAction';
import { api } from '../../services/api';
import { formatShortDate } from '../../utils/dates';

/** @param {{ blockedUser: import('../../services/api/generated/types').BlockedUser }} props */
export function BlockedUserListItem({ blockedUser }) {
  const { t } = useTranslation();
  const { id: userId, displayName: name, createdAt } = blockedUser;
  const label = t('safety.blocked.unblock');
  const unblock = useWriteAction(api.endpoints.unblockUser, {
    confirmation: {
      title: t('safety.blocked.confirmTitle', { name }),
      message: t('safety.blocked.confirmMessage'),
      confirmLabel: label,
    },
    successMessage: t('safety.blocked.unblocked', { name }),
    isAllowedWhenSuspended: true,
  });

  return (
    <PlayerListItem
      player={blockedUser}
      detail={t('safety.blocked.blockedOn', { date: formatShortDate(createdAt) })}
      action={
        <WriteButton
          action={unblock}
          args={{ userId }}
          label={label}
          aria-label={t('safety.blocked.unblockPlayer', { name })}
          variant="outline"
          size="small"
        />
      }
    />
  );
}
