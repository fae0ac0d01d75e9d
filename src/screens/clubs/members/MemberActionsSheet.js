import { ActionMenuSheet } from '../../../components/ui';
import { api, MemberAction } from '../../../services/api';
import { getPlayerName } from '../../../utils/players';
import { useMenuAction } from '../useMenuAction';

export function MemberActionsSheet({ clubId, member, isVisible, onClose }) {
  const name = getPlayerName(member.player);
  const playerId = member.player.id;
  const target = { name, args: { clubId, playerId } };

  const menuActions = {
    [MemberAction.PROMOTE]: useMenuAction(MemberAction.PROMOTE, {
      ...target,
      endpoint: api.endpoints.promoteMember,
      icon: 'account-star-outline',
    }),
    [MemberAction.DEMOTE]: useMenuAction(MemberAction.DEMOTE, {
      ...target,
      endpoint: api.endpoints.demoteCaptain,
      icon: 'account-arrow-down-outline',
    }),
    [MemberAction.TRANSFER_OWNERSHIP]: useMenuAction(MemberAction.TRANSFER_OWNERSHIP, {
      name,
      args: { clubId, body: { playerId } },
      endpoint: api.endpoints.transferOwnership,
      icon: 'crown-outline',
      isAllowedWhenSuspended: true,
    }),
    [MemberAction.REMOVE]: useMenuAction(MemberAction.REMOVE, {
      ...target,
      endpoint: api.endpoints.removeMember,
      icon: 'account-remove-outline',
      isDestructive: true,
    }),
  };

  return (
    <ActionMenuSheet
      isVisible={isVisible}
      title={name}
      actions={member.allowedActions.map(action => menuActions[action])}
      onClose={onClose}
    />
  );
}
