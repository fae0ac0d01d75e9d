import { joinDetails } from '../utils/formatters';
import { ClubLogo } from './ClubLogo';
import { TrustBadge } from './TrustBadge';
import { ListItem } from './ui';

/** A club's row, subtitled with its locality and `detail`. Remaining props go to `ListItem`. */
export function ClubListItem({ club, detail, ...itemProps }) {
  return (
    <ListItem
      leading={<ClubLogo club={club} />}
      title={club.name}
      subtitle={joinDetails(club.locality, detail)}
      trailing={<TrustBadge club={club} />}
      {...itemProps}
    />
  );
}
