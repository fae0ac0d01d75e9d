import { useTranslation } from 'react-i18next';

import { api } from '../services/api';
import { useWriteAction } from './useWriteAction';

/** Returns the write actions that answer the user's invite to `club`, and their `args`. */
export function useInviteAnswers(club, onSuccess) {
  const { t } = useTranslation();
  const accept = useWriteAction(api.endpoints.acceptInvite, {
    successMessage: t('membershipAnswers.inviteAccepted', { club: club.name }),
    onSuccess,
  });
  const decline = useWriteAction(api.endpoints.declineInvite, {
    successMessage: t('membershipAnswers.inviteDeclined'),
    onSuccess,
  });

  return { accept, decline, args: { clubId: club.id } };
}

/** Returns the write actions that answer the request of `player` to join `club`, and their `args`. */
export function useJoinRequestAnswers(club, player, onSuccess) {
  const { t } = useTranslation();
  const accept = useWriteAction(api.endpoints.approveJoinRequest, {
    successMessage: t('membershipAnswers.requestApproved', { player: player.displayName }),
    onSuccess,
  });
  const decline = useWriteAction(api.endpoints.declineJoinRequest, {
    successMessage: t('membershipAnswers.requestDeclined'),
    onSuccess,
  });

  return { accept, decline, args: { clubId: club.id, playerId: player.id } };
}
