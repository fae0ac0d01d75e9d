import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyView, ThemedText } from '../../components/ui';
import { DiscoverSegment, Routes } from '../../navigation/routes';
import { LeaderboardPeriod, LeaderboardScope } from '../../services/api';
import { useStyles } from '../../theme';

/**
 * Fills a leaderboard that has no rows below its top three. Offers a longer period, then a wider
 * scope, and otherwise Discover.
 */
export function NoRowsView({ filters: { segment, scope, period }, isEmpty, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  function getButtonProps() {
    if (period !== LeaderboardPeriod.ALL_TIME) {
      return {
        label: t('leaderboards.empty.showAllTime'),
        onPress: () => onChange({ period: LeaderboardPeriod.ALL_TIME }),
      };
    }
    if (scope !== LeaderboardScope.INDIA) {
      return {
        label: t('leaderboards.empty.showIndia'),
        onPress: () => onChange({ scope: LeaderboardScope.INDIA }),
      };
    }
    return {
      label: t('leaderboards.empty.findMatch'),
      onPress: () => navigation.navigate(Routes.DISCOVER, { segment: DiscoverSegment.CHALLENGES }),
    };
  }

  const { label, onPress } = getButtonProps();

  if (!isEmpty) {
    return (
      <View style={styles.note}>
        <View>
          <ThemedText variant="sectionTitle" align="center">
            {t('leaderboards.short.title')}
          </ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceMuted" align="center">
            {t('leaderboards.short.message')}
          </ThemedText>
        </View>
        <Button variant="tonal" size="small" label={label} onPress={onPress} />
      </View>
    );
  }

  return (
    <EmptyView
      illustration="trophy"
      title={t(`leaderboards.empty.titles.${segment}`)}
      message={t(`leaderboards.empty.messages.${period}`)}
    >
      <Button variant="tonal" label={label} onPress={onPress} />
    </EmptyView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    note: { alignItems: 'center', gap: spacing.md, padding: spacing.screenMargin },
  });
