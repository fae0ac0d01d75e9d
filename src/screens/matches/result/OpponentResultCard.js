import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, HeroCard, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { getOpponent } from '../matchSelectors';
import { ResultScorecard } from '../ResultScorecard';

export function OpponentResultCard({ match, submission, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <HeroCard style={styles.card}>
      <ThemedText variant="subtitle" color="onSurfaceMuted" align="center">
        {t('matches.result.sentBy', { opponent: getOpponent(match).name })}
      </ThemedText>
      <ResultScorecard match={match} result={submission} size="small" />
      <Button
        label={t('matches.result.change')}
        icon="pencil-outline"
        variant="text"
        size="small"
        onPress={onEdit}
      />
    </HeroCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.xxs, paddingBottom: spacing.xs },
  });
