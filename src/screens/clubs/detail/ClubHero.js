import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../../components/ClubLogo';
import { BadgeRow, HeroIdentity, StatusBadge } from '../../../components/ui';
import { PlayerRole } from '../../../services/api';
import { formatDistance, joinDetails } from '../../../utils/formatters';
import { ClubRecord } from './ClubRecord';

function listNeededRoles({ recruitingRoles }) {
  const needsEveryRole = recruitingRoles.length === Object.keys(PlayerRole).length;
  return needsEveryRole ? [] : recruitingRoles;
}

export function ClubHero({ club }) {
  const { t } = useTranslation();
  const distance =
    club.distanceKm > 0 &&
    t('common.distanceFromHome', { distance: formatDistance(club.distanceKm) });
  const roleBadges = listNeededRoles(club).map(role => (
    <StatusBadge key={role} label={t(`clubs.detail.neededRoles.${role}`)} />
  ));
  // Two badges fit beside the logo, and one of them is "Recruiting".
  const hasRoleRow = roleBadges.length > (club.viewerRole ? 0 : 1);

  return (
    <>
      <HeroIdentity
        avatar={<ClubLogo club={club} size="hero" imageUrl={club.logoUrl} />}
        name={club.name}
        subtitle={joinDetails(club.locality, distance)}
      >
        {club.viewerRole && <StatusBadge icon="check-circle" label={t('common.yourClub')} />}
        {club.recruiting && <StatusBadge tone="highlight" label={t('common.recruiting')} />}
        {!hasRoleRow && roleBadges}
      </HeroIdentity>
      {hasRoleRow && <BadgeRow>{roleBadges}</BadgeRow>}
      <ClubRecord club={club} />
    </>
  );
}
