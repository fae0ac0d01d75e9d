import { useTranslation } from 'react-i18next';

import { WriteButton } from '../../../components/form';
import { LinkedPlayerListItem } from '../../../components/LinkedPlayerListItem';
import { StatusBadge } from '../../../components/ui';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api } from '../../../services/api';
import { isClubFull } from '../isClubFull';
import { isClubMember } from './isClubMember';

function hasJoinRequest(club, player) {
  return club.management.requestingPlayers.some(({ id }) => id === player.id);
}

export function CandidateListItem({ club, player }) {
  const { t } = useTranslation();

  return (
    <LinkedPlayerListItem
      player={player}
      detail={hasJoinRequest(club, player) ? t('clubs.invite.requested') : player.homeLocality}
      // The key stops a recycled row from keeping another player's busy state.
      action={<CandidateAction key={player.id} club={club} player={player} />}
    />
  );
}

function CandidateAction({ club, player }) {
  const { t } = useTranslation();

  if (isClubMember(club, player)) {
    return <StatusBadge tone="neutral" label={t('clubs.invite.member')} />;
  }
  if (club.management.invitedPlayers.some(({ id }) => id === player.id)) {
    return <StatusBadge tone="neutral" icon="check" label={t('common.invited')} />;
  }
  return <InviteButton club={club} player={player} />;
}

/** Inviting a player who has asked to join approves the request. */
function InviteButton({ club, player }) {
  const { t } = useTranslation();
  const name = player.displayName;
  const hasRequested = hasJoinRequest(club, player);
  const invitePlayer = useWriteAction(api.endpoints.invitePlayer, {
    successMessage: hasRequested
      ? t('membershipAnswers.requestApproved', { player: name })
      : t('clubs.invite.sent', { name }),
  });

  return (
    <WriteButton
      action={invitePlayer}
      args={{ clubId: club.id, playerId: player.id }}
      label={hasRequested ? t('common.approve') : t('common.invite')}
      variant="tonal"
      size="small"
      disabled={isClubFull(club)}
    />
  );
}
