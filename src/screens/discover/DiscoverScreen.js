import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationBanner } from '../../components/places';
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
  const [view, setView] = useState({ isMap: false });
  useDeferredRefetch('discover');

  const segmentOptions = Object.values(DiscoverSegment).map(value => ({
    value,
    label: t(`discover.segments.${value}`),
  }));

  return (
    <Screen>
      <DiscoverHeader
        search={search}
        isMapVisible={view.isMap}
        onToggleMap={() => setView({ isMap: !view.isMap })}
      />
      <SegmentedTabs
        options={segmentOptions}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
        style={styles.tabs}
      />
      <LocationBanner style={styles.banner} />
      {view.isMap ? (
        <NearbyMap
          search={search}
          onShowList={() => setView({ isMap: false })}
          onShowLocality={localityMarker => setView({ isMap: false, localityMarker })}
        />
      ) : (
        <NearbyList
          search={search}
          localityMarker={segment === DiscoverSegment.PLAYERS ? view.localityMarker : undefined}
          onClearLocality={() => setView({ isMap: false })}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    tabs: { marginHorizontal: spacing.screenMargin },
    banner: { marginTop: spacing.md, marginHorizontal: spacing.screenMargin },
  });
