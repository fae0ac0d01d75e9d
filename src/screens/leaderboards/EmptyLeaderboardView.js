import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '../../components/ui';
import { DiscoverSegment, Routes } from '../../navigation/routes';
import { LeaderboardPeriod, LeaderboardScope } from '../../services/api';

/** Offers a longer period, then a wider scope, and otherwise Discover. */
export function EmptyLeaderboardView({ filters: { segment, scope, period }, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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

  return (
    <EmptyView
      illustration="trophy"
      title={t(`leaderboards.empty.titles.${segment}`)}
      message={t(`leaderboards.empty.messages.${period}`)}
    >
      <Button variant="tonal" {...getButtonProps()} />
    </EmptyView>
  );
}
