import { useNavigation } from '@react-navigation/native';

import { Routes } from '../navigation/routes';
import { PlayerListItem } from './PlayerListItem';

/** A `PlayerListItem` that opens the player's profile. */
export function LinkedPlayerListItem({ player, ...itemProps }) {
  const navigation = useNavigation();

  return (
    <PlayerListItem
      player={player}
      onOpenProfile={() => navigation.navigate(Routes.PLAYER_PROFILE, { playerId: player.id })}
      {...itemProps}
    />
  );
}
