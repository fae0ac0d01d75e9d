import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../../components/ClubLogo';
import { HeroIdentity, StatusBadge } from '../../../components/ui';
import { useDistanceKm } from '../../../hooks/useDistanceKm';
import { PlayerRole } from '../../../services/api';
import { formatDistance, joinDetails } from '../../../utils/formatters';
import { ClubRecord } from './ClubRecord';

const ROLE_COUNT = Object.keys(PlayerRole).length;

export function ClubHero({ club }) {
  const { t } = useTranslation();
  const distanceKm = useDistanceKm(club);

  return (
    <>
      <HeroIdentity
        avatar={<ClubLogo club={club} size="hero" imageUrl={club.logoUrl} />}
        name={club.name}
        subtitle={joinDetails(club.locality, distanceKm > 0 && formatDistance(distanceKm))}
      >
        {club.viewerRole && <StatusBadge icon="check-circle" label={t('common.yourClub')} />}
        {club.recruiting && <StatusBadge tone="highlight" label={t('common.recruiting')} />}
        <NeededRolesBadge roles={club.recruitingRoles} />
      </HeroIdentity>
      <ClubRecord club={club} />
    </>
  );
}

function NeededRolesBadge({ roles }) {
  const { t } = useTranslation();
  const acceptsAnyRole = roles.length === 0 || roles.length === ROLE_COUNT;

  if (acceptsAnyRole) {
    return null;
  }
  if (roles.length === 1) {
    return <StatusBadge label={t(`clubs.detail.neededRoles.${roles[0]}`)} />;
  }
  const roleNames = roles.map(role => t(`cricket.roles.${role}`));
  return <StatusBadge label={t('clubs.detail.neededRoleList', { roles: roleNames.join(', ') })} />;
}
