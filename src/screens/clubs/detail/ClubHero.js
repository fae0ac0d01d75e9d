import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../../components/ClubLogo';
import { HeroIdentity, StatusBadge } from '../../../components/ui';
import { PlayerRole } from '../../../services/api';
import { formatDistance, joinDetails } from '../../../utils/formatters';
import { ClubRecord } from './ClubRecord';

export function ClubHero({ club }) {
  const { t } = useTranslation();
  const distance =
    club.distanceKm > 0 &&
    t('common.distanceFromHome', { distance: formatDistance(club.distanceKm) });

  return (
    <>
      <HeroIdentity
        avatar={<ClubLogo club={club} size="hero" imageUrl={club.logoUrl} />}
        name={club.name}
        subtitle={joinDetails(club.locality, distance)}
      >
        <ClubBadges club={club} />
      </HeroIdentity>
      <ClubRecord club={club} />
    </>
  );
}

function ClubBadges({ club }) {
  const { t } = useTranslation();
  const needsEveryRole = club.recruitingRoles.length === Object.keys(PlayerRole).length;
  const displayedRoles = needsEveryRole ? [] : club.recruitingRoles;

  return (
    <>
      {club.viewerRole && <StatusBadge icon="check-circle" label={t('common.yourClub')} />}
      {club.recruiting && <StatusBadge tone="highlight" label={t('common.recruiting')} />}
      {displayedRoles.map(role => (
        <StatusBadge key={role} label={t(`clubs.detail.neededRoles.${role}`)} />
      ))}
    </>
  );
}
