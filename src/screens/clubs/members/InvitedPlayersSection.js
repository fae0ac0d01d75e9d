import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RestrictionNote, WriteButton } from '../../../components/form';
import { LinkedPlayerListItem } from '../../../components/LinkedPlayerListItem';
import { SectionHeader } from '../../../components/ui';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { api } from '../../../services/api';

export function InvitedPlayersSection({ club }) {
  const { t } = useTranslation();
  const restriction = useWriteRestriction();
  const players = club.management.invitedPlayers;

  return (
    <View>
      <SectionHeader title={t('clubs.members.invites', { inviteCount: players.length })} />
      {players.map(player => (
        <InvitedPlayerListItem key={player.id} clubId={club.id} player={player} />
      ))}
      <RestrictionNote restriction={restriction} />
    </View>
  );
}

function InvitedPlayerListItem({ clubId, player }) {
  const { t } = useTranslation();
  const withdrawInvite = useWriteAction(api.endpoints.withdrawInvite, {
    successMessage: t('clubs.members.inviteWithdrawn'),
  });

  return (
    <LinkedPlayerListItem
      player={player}
      detail={player.homeLocality}
      action={
        <WriteButton
          action={withdrawInvite}
          args={{ clubId, playerId: player.id }}
          label={t('clubs.members.withdrawInvite')}
          variant="outline"
          size="small"
        />
      }
    />
  );
}
