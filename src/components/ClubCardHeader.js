import { CardHeader } from './CardHeader';
import { ClubLogo } from './ClubLogo';
import { TrustBadge } from './TrustBadge';

/** The `CardHeader` of `club`. `badge` replaces the trust badge. */
export function ClubCardHeader({ club, title = club.name, subtitle, detail, badge }) {
  return (
    <CardHeader
      leading={<ClubLogo club={club} size="lg" />}
      title={title}
      subtitle={subtitle}
      detail={detail}
      badge={badge ?? <TrustBadge club={club} />}
    />
  );
}
