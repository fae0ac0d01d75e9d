import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, SectionHeader, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';

export function AchievementsSection({ achievements }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View>
      <SectionHeader title={t('players.achievements')} />
      {achievements.map((text, index) => (
        <View key={index} style={styles.row}>
          <IconTile icon="trophy-outline" tone="warning" />
          <ThemedText variant="rowTitle" style={styles.text}>
            {text}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    text: { flex: 1 },
  });
