import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow, DropdownChip, SegmentedTabs } from '../../components/ui';
import { useSearchCenter } from '../../hooks/useSearchCenter';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { LeaderboardPeriod, LeaderboardScope } from '../../services/api';
import { useStyles } from '../../theme';
import { LeaderboardSegment } from './useLeaderboard';

/** `onChange` receives the changed one of `filters.segment`, `scope` and `period`. */
export function LeaderboardFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const segmentOptions = Object.values(LeaderboardSegment).map(segment => ({
    value: segment,
    label: t(`leaderboards.segments.${segment}`),
  }));

  return (
    <View style={styles.filters}>
      <SegmentedTabs
        options={segmentOptions}
        value={filters.segment}
        onChange={segment => onChange({ segment })}
      />
      <ChipRow>
        <ScopeChip value={filters.scope} onChange={scope => onChange({ scope })} />
        <PeriodChip value={filters.period} onChange={period => onChange({ period })} />
      </ChipRow>
    </View>
  );
}

function ScopeChip({ value, onChange }) {
  const { t } = useTranslation();
  const { city, label: homeLocality } = useSignedInUser().homePlace;
  const { devicePosition } = useSearchCenter();
  const center = devicePosition ? t('leaderboards.deviceCenter') : homeLocality;
  const formatScope = scope => t(`leaderboards.scopes.${scope}`, { city });
  const options = Object.values(LeaderboardScope).map(scope => ({
    value: scope,
    label: formatScope(scope),
    description: t(`leaderboards.scopeDescriptions.${scope}`, { center }),
  }));

  return (
    <DropdownChip
      label={formatScope(value)}
      title={t('leaderboards.scopeTitle')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function PeriodChip({ value, onChange }) {
  const { t } = useTranslation();
  const formatPeriod = period => t(`leaderboards.periods.${period}`);
  const options = Object.values(LeaderboardPeriod).map(period => ({
    value: period,
    label: formatPeriod(period),
  }));

  return (
    <DropdownChip
      label={formatPeriod(value)}
      title={t('leaderboards.periodTitle')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    filters: {
      gap: spacing.sm,
      paddingHorizontal: spacing.screenMargin,
      paddingBottom: spacing.xs,
    },
  });
