import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListItem, SectionHeader, ThemedText } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { useStyles } from '../../../theme';

const COLLAPSED_ROW_COUNT = 3;

/** Without `achievements` it links to Edit profile, so render it empty only for its owner. */
export function AchievementsSection({ achievements }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTexts = isExpanded ? achievements : achievements.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View>
      <SectionHeader
        title={t('players.achievements')}
        actionLabel={
          visibleTexts.length < achievements.length &&
          t('players.detail.showAchievements', { totalCount: achievements.length })
        }
        onAction={() => setIsExpanded(true)}
      />
      {visibleTexts.map((text, index) => (
        <View key={index} style={styles.row}>
          <IconTile icon="trophy-outline" tone="warning" />
          <ThemedText variant="rowTitle" style={styles.text}>
            {text}
          </ThemedText>
        </View>
      ))}
      {achievements.length === 0 && (
        <ListItem
          leading={<IconTile icon="trophy-outline" tone="warning" />}
          title={t('players.form.addAchievement')}
          subtitle={t('players.detail.achievementHint')}
          onPress={() => navigation.navigate(Routes.EDIT_PROFILE)}
        />
      )}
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
