import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, SegmentedTabs } from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { useDeferredRefetch } from '../../hooks/useDeferredRefetch';
import { DiscoverSegment } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { DiscoverHeader } from './DiscoverHeader';
import { NearbyMap } from './map/NearbyMap';
import { NearbyList } from './NearbyList';
import { useNearbySearch } from './useNearbySearch';

export function DiscoverScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCaptain = useCaptainedClubs().length > 0;
  const defaultSegment = isCaptain ? DiscoverSegment.CHALLENGES : DiscoverSegment.CLUBS;
  const segment = route.params?.segment ?? defaultSegment;
  const search = useNearbySearch(segment);
  const [isMapVisible, setIsMapVisible] = useState(false);
  useDeferredRefetch('discover');

  const segmentOptions = Object.values(DiscoverSegment).map(value => ({
    value,
    label: t(`discover.segments.${value}`),
  }));

  function toggleMap() {
    search.setLocalityMarker(null);
    setIsMapVisible(!isMapVisible);
  }

  function showLocality(marker) {
    search.setLocalityMarker(marker);
    setIsMapVisible(false);
  }

  return (
    <Screen>
      <DiscoverHeader search={search} isMapVisible={isMapVisible} onToggleMap={toggleMap} />
      <SegmentedTabs
        options={segmentOptions}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
        style={styles.tabs}
      />
      {isMapVisible ? (
        <NearbyMap search={search} onShowList={toggleMap} onShowLocality={showLocality} />
      ) : (
        <NearbyList search={search} />
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    tabs: { marginHorizontal: spacing.screenMargin },
  });
