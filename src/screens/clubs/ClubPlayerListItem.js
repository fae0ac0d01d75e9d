import { useNavigation } from '@react-navigation/native';

import { PlayerListItem } from '../../components/PlayerListItem';
import { Routes } from '../../navigation/routes';

/** A `PlayerListItem` that opens the player's profile. */
export function ClubPlayerListItem({ player, ...itemProps }) {
  const navigation = useNavigation();

  return (
    <PlayerListItem
      player={player}
      onOpenProfile={() => navigation.navigate(Routes.PLAYER_PROFILE, { playerId: player.id })}
      {...itemProps}
    />
  );
}
