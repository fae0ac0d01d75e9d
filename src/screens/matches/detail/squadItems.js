import { useTranslation } from 'react-i18next';

import { LinkedPlayerListItem } from '../../../components/LinkedPlayerListItem';
import { CheckMark, Icon, Spinner } from '../../../components/ui';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api } from '../../../services/api';
import { getAvailabilityState } from '../availabilityStates';
import { getWriteArgs } from '../matchSelectors';

/** A squad player and their availability. Remaining props go to `LinkedPlayerListItem`. */
export function SquadItem({ squadPlayer: { player, available }, trailing, ...itemProps }) {
  const { t } = useTranslation();
  const { key, icon, color } = getAvailabilityState(available);

  return (
    <LinkedPlayerListItem
      player={player}
      detail={t(`matches.squad.states.${key}`)}
      trailing={trailing || <Icon name={icon} size="lg" color={color} />}
      {...itemProps}
    />
  );
}

/** A `SquadItem` that a captain presses to mark the player in or out. */
export function MarkableSquadItem({ match, squadPlayer }) {
  const mark = useWriteAction(api.endpoints.markAvailability);
  const { player, available } = squadPlayer;

  return (
    <SquadItem
      squadPlayer={squadPlayer}
      role="checkbox"
      aria-checked={available === true}
      trailing={mark.isBusy ? <Spinner /> : available === null && <CheckMark isChecked={false} />}
      disabled={mark.isDisabled || mark.isBusy}
      onPress={() =>
        mark.run({ ...getWriteArgs(match), playerId: player.id, body: { available: !available } })
      }
    />
  );
}
