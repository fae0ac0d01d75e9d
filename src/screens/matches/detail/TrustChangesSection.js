import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../../components/ClubLogo';
import { Card, InlineNote, SectionHeader, StatusBadge, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { formatTrustScore, joinDetails } from '../../../utils/formatters';

function getDifferenceBadge(difference) {
  if (difference === 0) {
    return { label: '±0', tone: 'neutral' };
  }
  return difference > 0
    ? { label: `+${difference}`, tone: 'primary' }
    : { label: `−${Math.abs(difference)}`, tone: 'error' };
}

export function TrustChangesSection({ match }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const clubChanges = [match.homeClub, match.awayClub]
    .map(club => ({
      club,
      change: match.trustScoreChanges.find(({ clubId }) => clubId === club.id),
    }))
    .filter(({ change }) => change);

  return (
    <View>
      <SectionHeader title={t('matches.trust.title')} />
      <View style={styles.cards}>
        {clubChanges.map(({ club, change }) => (
          <TrustChangeCard
            key={club.id}
            club={club}
            change={change}
            isClubNamed={clubChanges.length === 1}
          />
        ))}
      </View>
      {clubChanges.some(({ club }) => club.isNew) && (
        <InlineNote icon="information-outline" style={styles.note}>
          {t('matches.trust.newClubHint')}
        </InlineNote>
      )}
    </View>
  );
}

function TrustChangeCard({ club, change, isClubNamed }) {
  const styles = useStyles(createStyles);
  const score = formatTrustScore({ ...club, trustScore: change.trustScore });
  const badge = club.isNew ? null : getDifferenceBadge(change.difference);

  return (
    <Card accessible aria-label={joinDetails(club.name, score, badge?.label)} style={styles.card}>
      <ClubLogo club={club} size="sm" />
      {isClubNamed && (
        <ThemedText variant="rowTitle" numberOfLines={2} style={styles.name}>
          {club.name}
        </ThemedText>
      )}
      <ThemedText variant="headline" isTabular style={!isClubNamed && styles.score}>
        {score}
      </ThemedText>
      {badge && <StatusBadge {...badge} />}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    cards: { flexDirection: 'row', gap: spacing.sm },
    card: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.iconGap,
    },
    name: { flex: 1, marginLeft: spacing.xs },
    score: { flexGrow: 1 },
    note: { marginTop: spacing.sm },
  });
