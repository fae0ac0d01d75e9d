import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, DropdownChip } from '../../components/ui';
import { DiscoverSegment } from '../../navigation/routes';
import { BallType, PlayerRole, RadiusKm } from '../../services/api';
import { useStyles } from '../../theme';
import { formatDistance } from '../../utils/formatters';
import { OptionFilterChip, ToggleFilterChip } from './FilterChips';

const FILTERS_BY_SEGMENT = {
  [DiscoverSegment.PLAYERS]: PlayerFilters,
  [DiscoverSegment.CLUBS]: ClubFilters,
  [DiscoverSegment.CHALLENGES]: ChallengeFilters,
};

export function NearbyFilters({ search }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const SegmentFilters = FILTERS_BY_SEGMENT[search.segment];
  const radiusOptions = RadiusKm.map(value => ({
    value,
    label: formatDistance(value),
    description: t(`discover.filters.radiusHints.${value}`),
  }));

  return (
    <View style={styles.bar}>
      <ChipRow isScrollable>
        <DropdownChip
          isSelected
          icon="map-marker-radius-outline"
          label={formatDistance(search.radiusKm)}
          title={t('discover.filters.radiusTitle')}
          options={radiusOptions}
          value={search.radiusKm}
          onChange={search.setRadiusKm}
        />
        {search.localityMarker && (
          <Chip
            isSelected
            icon="close"
            label={search.localityMarker.placeName}
            onPress={() => search.setLocalityMarker(null)}
          />
        )}
        <SegmentFilters search={search} />
      </ChipRow>
    </View>
  );
}

function PlayerFilters({ search }) {
  const { t } = useTranslation();

  return (
    <OptionFilterChip
      search={search}
      name="role"
      title={t('common.role')}
      anyLabel={t('discover.filters.anyRole')}
      options={Object.values(PlayerRole).map(value => ({
        value,
        label: t(`cricket.roles.${value}`),
      }))}
    />
  );
}

function ClubFilters({ search }) {
  const { t } = useTranslation();

  return <ToggleFilterChip search={search} name="recruiting" label={t('common.recruiting')} />;
}

function ChallengeFilters({ search }) {
  const { t } = useTranslation();

  return (
    <>
      <ToggleFilterChip
        search={search}
        name="thisWeekend"
        label={t('discover.filters.thisWeekend')}
      />
      <OptionFilterChip
        search={search}
        name="ballType"
        title={t('cricket.terms.ball')}
        anyLabel={t('discover.filters.anyBall')}
        options={Object.values(BallType).map(value => ({
          value,
          label: t(`cricket.ballTypes.${value}`),
        }))}
      />
      <ToggleFilterChip search={search} name="free" label={t('formats.free')} />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    bar: { paddingVertical: spacing.sm, pointerEvents: 'box-none' },
  });
