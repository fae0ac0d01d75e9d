import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../../components/ClubLogo';
import { Card, InlineNote, StatusBadge, ThemedText } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { MatchStatus } from '../../../services/api';
import { useStyles } from '../../../theme';
import { formatScore, joinDetails } from '../../../utils/formatters';
import { formatTerms } from '../../../utils/terms';
import { getAvailabilityState } from '../availabilityStates';
import { formatEndReason } from '../matchFormatters';
import { listClubScores } from '../matchSelectors';
import { MatchStatusBadge } from '../MatchStatusBadge';
import { OutcomeBadge } from '../OutcomeBadge';

export function MatchSummaryCard({ userMatch }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { match } = userMatch;
  const { time, overs, venue } = formatTerms(match);
  const rows = match.result
    ? listClubScores(match, match.result)
    : [{ club: match.homeClub }, { club: match.awayClub }];

  return (
    <Card
      onPress={() => navigation.navigate(Routes.MATCH_DETAIL, { matchId: match.id })}
      style={styles.card}
    >
      <View style={styles.header}>
        <ThemedText variant="label" color="primary">
          {time}
        </ThemedText>
        <UserMatchBadge userMatch={userMatch} />
      </View>
      {rows.map(row => (
        <ClubRow key={row.club.id} {...row} />
      ))}
      {match.endReason && !match.result ? (
        <InlineNote icon="information-outline" style={styles.footer}>
          {formatEndReason(match)}
        </InlineNote>
      ) : (
        <InlineNote icon="map-marker-outline" numberOfLines={2} style={styles.footer}>
          {joinDetails(venue, overs)}
        </InlineNote>
      )}
    </Card>
  );
}

function UserMatchBadge({ userMatch: { match, clubId, available, canAnswerAvailability } }) {
  const { t } = useTranslation();

  if (match.result) {
    return <OutcomeBadge result={match.result} clubId={clubId} />;
  }
  if (available === null && canAnswerAvailability) {
    return <StatusBadge label={t('matches.list.availabilityPrompt')} tone="warning" />;
  }
  if (available === null || match.status !== MatchStatus.SCHEDULED) {
    return <MatchStatusBadge status={match.status} />;
  }
  const { key, tone } = getAvailabilityState(available);
  return <StatusBadge label={t(`matches.squad.states.${key}`)} tone={tone} />;
}

function ClubRow({ club, runs, wickets, outcome }) {
  const styles = useStyles(createStyles);
  const color = outcome === 'loss' ? 'onSurfaceMuted' : 'onSurface';

  return (
    <View style={styles.row}>
      <ClubLogo club={club} size="sm" />
      <ThemedText weight="bold" color={color} numberOfLines={2} style={styles.name}>
        {club.name}
      </ThemedText>
      {outcome && (
        <ThemedText variant="title" color={color} isTabular>
          {formatScore(runs, wickets)}
        </ThemedText>
      )}
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.iconGap, paddingVertical: spacing.md },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flex: 1 },
    footer: {
      marginTop: spacing.xs,
      paddingTop: spacing.sm,
      borderTopWidth: sizes.border,
      borderTopColor: colors.outline,
    },
  });
