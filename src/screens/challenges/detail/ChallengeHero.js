import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubMatchup } from '../../../components/ClubMatchup';
import { HeroCard, ThemedText } from '../../../components/ui';
import { ChallengeStatus } from '../../../services/api';
import { useStyles } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { ChallengeStatusBadge } from '../ChallengeStatusBadge';

export function ChallengeHero({ challenge }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { fromClub, toClub, homeClubId, match } = challenge;
  const [homeClub, awayClub] = fromClub.id === homeClubId ? [fromClub, toClub] : [toClub, fromClub];

  return (
    <HeroCard style={styles.card}>
      <View style={styles.statusRow}>
        <ChallengeStatusBadge challenge={challenge} />
        {challenge.status === ChallengeStatus.OPEN && (
          <ThemedText variant="subtitle" color="onSurfaceMuted">
            {t('challenges.detail.expires', { time: formatDateTime(challenge.expiresAt) })}
          </ThemedText>
        )}
      </View>
      <ClubMatchup homeClub={homeClub} awayClub={awayClub ?? match?.awayClub} />
    </HeroCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    statusRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
  });
