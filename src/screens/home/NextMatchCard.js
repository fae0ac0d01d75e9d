import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvailabilityButtons } from '../../components/AvailabilityButtons';
import { ClubMatchup } from '../../components/ClubMatchup';
import { HeroCard, ScalingPressable, StatusBadge, ThemedText } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Routes } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { formatTimeUntil } from '../../utils/dates';
import { formatEntryFee, joinDetails } from '../../utils/formatters';

/** @param {{ userMatch: import('../../services/api/generated/types').UserMatch }} props */
export function NextMatchCard({ userMatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const now = useCurrentTime();
  const { match, clubId, available, canAnswerAvailability } = userMatch;

  return (
    <HeroCard style={styles.card}>
      <ScalingPressable
        onPress={() => navigation.navigate(Routes.MATCH_DETAIL, { matchId: match.id })}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <ThemedText variant="overline" color="primary">
            {t('home.nextMatch')}
          </ThemedText>
          <StatusBadge label={formatTimeUntil(match.startAt, now)} />
        </View>
        <ClubMatchup homeClub={match.homeClub} awayClub={match.awayClub} startAt={match.startAt} />
        <ThemedText variant="subtitle" color="onSurfaceMuted" align="center">
          {joinDetails(
            match.venueName,
            t('cricket.overCount', { count: match.overs }),
            formatEntryFee(match.entryFeeInr),
          )}
        </ThemedText>
      </ScalingPressable>
      <AvailabilityButtons
        key={match.id}
        matchId={match.id}
        clubId={clubId}
        available={available}
        canAnswer={canAnswerAvailability}
      />
    </HeroCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.sm, marginHorizontal: spacing.screenMargin },
    summary: { gap: spacing.sm },
    heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  });
