import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubCardHeader } from '../../../components/ClubCardHeader';
import { RecentForm } from '../../../components/RecentForm';
import { Card, StatusBadge, ThemedText } from '../../../components/ui';
import { useIsOwnClub } from '../../../hooks/useIsOwnClub';
import { Routes } from '../../../navigation/routes';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/formatters';
import { formatNearbyPlace } from './formatNearbyPlace';

/** @param {{ club: import('../../../services/api/generated/types').NearbyClub }} props */
export function NearbyClubCard({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const subtitle = joinDetails(
    formatNearbyPlace(club.locality, club.distanceKm),
    t('cricket.playerCount', { count: club.memberCount }),
  );

  return (
    <Card
      onPress={() => navigation.navigate(Routes.CLUB_DETAIL, { clubId: club.id })}
      style={styles.card}
    >
      <ClubCardHeader club={club} subtitle={subtitle} />
      <View style={styles.footer}>
        {club.recentForm.length > 0 ? (
          <RecentForm outcomes={club.recentForm} />
        ) : (
          <ThemedText variant="subtitle" color="onSurfaceMuted">
            {t('discover.cards.noMatches')}
          </ThemedText>
        )}
        <SquadBadge club={club} />
      </View>
    </Card>
  );
}

function SquadBadge({ club: { id, recruiting, recruitingRoles } }) {
  const { t } = useTranslation();
  const isOwnClub = useIsOwnClub(id);

  if (isOwnClub) {
    return <StatusBadge tone="solid" label={t('common.yourClub')} />;
  }
  if (!recruiting) {
    return null;
  }

  const label =
    recruitingRoles.length === 1
      ? t(`clubs.detail.neededRoles.${recruitingRoles[0]}`)
      : t('common.recruiting');

  return <StatusBadge icon="account-plus" label={label} />;
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      minHeight: sizes.badge,
    },
  });
