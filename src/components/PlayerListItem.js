import { useTranslation } from 'react-i18next';

import { joinDetails } from '../utils/formatters';
import { getPlayerName, isPlayerVisible } from '../utils/players';
import { ProfileAvatar } from './ProfileAvatar';
import { ListItem } from './ui';

/**
 * A player's row, subtitled with their role and `detail`. Remaining props go to `ListItem`.
 *
 * @param {object} props
 * @param {() => void} [props.onOpenProfile] Ignored for an anonymous or deleted player.
 */
export function PlayerListItem({ player, detail, onOpenProfile, ...itemProps }) {
  const { t } = useTranslation();

  return (
    <ListItem
      leading={<ProfileAvatar player={player} />}
      title={getPlayerName(player)}
      subtitle={joinDetails(player.role && t(`cricket.roles.${player.role}`), detail)}
      onPress={isPlayerVisible(player) ? onOpenProfile : undefined}
      {...itemProps}
    />
  );
}
