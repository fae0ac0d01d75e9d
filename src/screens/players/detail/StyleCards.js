import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { formatBowlingStyle } from '../../../utils/players';

export function StyleCards({ player: { battingStyle, bowlingStyle } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <StyleCard label={t('players.batting')} value={t(`cricket.battingStyles.${battingStyle}`)} />
      <StyleCard label={t('players.bowling')} value={formatBowlingStyle(bowlingStyle)} />
    </View>
  );
}

function StyleCard({ label, value }) {
  const styles = useStyles(createStyles);

  return (
    <Card accessible style={styles.card}>
      <ThemedText variant="overline" color="onSurfaceMuted">
        {label}
      </ThemedText>
      <ThemedText variant="rowTitle" weight="bold">
        {value}
      </ThemedText>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    card: { flex: 1, gap: spacing.xxs },
  });
