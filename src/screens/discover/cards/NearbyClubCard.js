import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubCardHeader } from '../../../components/ClubCardHeader';
import { RecentForm } from '../../../components/RecentForm';
import { Card, StatusBadge, ThemedText } from '../../../components/ui';
import { useIsOwnClub } from '../../../hooks/useIsOwnClub';
import { Routes } from '../../../navigation/routes';
import { useStyles } from '../../../theme';
import { formatLocalityName, joinDetails } from '../../../utils/formatters';
import { formatLocalityDistance } from './formatLocalityDistance';

/** @param {{ club: import('../../../services/api/generated/types').NearbyClub }} props */
export function NearbyClubCard({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const badgeProps = useSquadBadgeProps(club);
  const matchCount = club.recentForm.length;

  return (
    <Card
      onPress={() => navigation.navigate(Routes.CLUB_DETAIL, { clubId: club.id })}
      style={styles.card}
    >
      <ClubCardHeader
        club={club}
        subtitle={formatLocalityName(club.locality)}
        detail={joinDetails(
          formatLocalityDistance(club.distanceKm),
          t('cricket.playerCount', { count: club.memberCount }),
        )}
      />
      <View style={styles.footer}>
        <RecentForm outcomes={club.recentForm} />
        {/* A narrow row has no width for the form, its caption and the badge together. */}
        {(matchCount === 0 || !badgeProps) && <FormCaption matchCount={matchCount} />}
        {badgeProps && <StatusBadge style={styles.badge} {...badgeProps} />}
      </View>
    </Card>
  );
}

function FormCaption({ matchCount }) {
  const { t } = useTranslation();

  return (
    <ThemedText variant="subtitle" color="onSurfaceMuted">
      {matchCount === 0
        ? t('discover.cards.noMatches')
        : t('discover.cards.lastMatches', { count: matchCount })}
    </ThemedText>
  );
}

function useSquadBadgeProps({ id, recruiting, recruitingRoles }) {
  const { t } = useTranslation();
  const isOwnClub = useIsOwnClub(id);

  if (isOwnClub) {
    return { tone: 'solid', label: t('common.yourClub') };
  }
  if (!recruiting) {
    return null;
  }

  const label =
    recruitingRoles.length === 1
      ? t(`clubs.detail.neededRoles.${recruitingRoles[0]}`)
      : t('common.recruiting');

  return { icon: 'account-plus', label };
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.badge,
    },
    badge: { marginLeft: 'auto' },
  });
