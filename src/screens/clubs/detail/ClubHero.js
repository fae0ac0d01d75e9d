import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../../components/ClubLogo';
import { StatusBadge, ThemedText } from '../../../components/ui';
import { PlayerRole } from '../../../services/api';
import { useStyles } from '../../../theme';
import { formatDistance, joinDetails } from '../../../utils/formatters';
import { ClubRecord } from './ClubRecord';

export function ClubHero({ club }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const distance =
    club.distanceKm > 0 &&
    t('clubs.detail.distanceFromHome', { distance: formatDistance(club.distanceKm) });

  return (
    <>
      <View style={styles.identity}>
        <ClubLogo club={club} size="hero" imageUrl={club.logoUrl} />
        <View style={styles.text}>
          <ThemedText role="heading" variant="headline">
            {club.name}
          </ThemedText>
          <ThemedText variant="subtitle" color="onSurfaceMuted">
            {joinDetails(club.locality, distance)}
          </ThemedText>
          <ClubBadges club={club} />
        </View>
      </View>
      <ClubRecord club={club} />
    </>
  );
}

function ClubBadges({ club }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const needsEveryRole = club.recruitingRoles.length === Object.keys(PlayerRole).length;
  const displayedRoles = needsEveryRole ? [] : club.recruitingRoles;

  return (
    <View style={styles.badges}>
      {club.viewerRole && <StatusBadge icon="check-circle" label={t('clubs.detail.yourClub')} />}
      {club.recruiting && <StatusBadge tone="highlight" label={t('clubs.detail.recruiting')} />}
      {displayedRoles.map(role => (
        <StatusBadge key={role} label={t(`clubs.detail.neededRoles.${role}`)} />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.iconGap },
  });
