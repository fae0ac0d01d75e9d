import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  ActionBar,
  Banner,
  Button,
  CheckMark,
  ListItem,
  ListPlaceholder,
  SectionHeader,
} from '../../components/ui';
import { useNearestLocalities } from '../../hooks/useNearestLocalities';
import { getErrorMessage } from '../../services/api';
import { useStyles } from '../../theme';
import { formatDistance } from '../../utils/formatters';
import { formatPlaceRegion } from './formatPlaceRegion';

const LOCALITY_COUNT = 5;

/** Offers the localities nearest to `pin`, with the nearest selected at first. */
export function LocalityPanel({ pin, onConfirm }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { query, nearestLocality, isOutsideIndia } = useNearestLocalities(pin);
  const [choice, setChoice] = useState(null);
  const selectedLocality = choice?.pin === pin ? choice.place : nearestLocality;

  return (
    <>
      <ScrollView style={styles.panel}>
        <View style={styles.section}>
          {isOutsideIndia ? (
            <Banner
              tone="warning"
              message={t('errors.location_outside_india')}
              style={styles.banner}
            />
          ) : (
            <SectionHeader title={t('places.map.localityQuestion')} />
          )}
          {query.isError && (
            <Banner
              tone="error"
              message={getErrorMessage(query.error)}
              actionLabel={t('common.retry')}
              onAction={() => query.refetch()}
            />
          )}
          {query.currentData?.items.map(({ place, distanceKm }) => (
            <LocalityOption
              key={place.id}
              place={place}
              distanceKm={distanceKm}
              isSelected={place.id === selectedLocality.id}
              onPress={() => setChoice({ pin, place })}
            />
          ))}
        </View>
        {query.isFetching && <ListPlaceholder count={LOCALITY_COUNT} />}
      </ScrollView>
      <ActionBar>
        <Button
          label={t('places.map.confirmLocality')}
          disabled={!selectedLocality}
          onPress={() => onConfirm(selectedLocality)}
        />
      </ActionBar>
    </>
  );
}

function LocalityOption({ place, distanceKm, isSelected, onPress }) {
  return (
    <ListItem
      role="radio"
      aria-checked={isSelected}
      title={place.name}
      subtitle={formatPlaceRegion(place)}
      leading={<CheckMark isChecked={isSelected} />}
      value={formatDistance(distanceKm)}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    // A fixed height keeps the map still while the list reloads.
    panel: { flexGrow: 0, height: (LOCALITY_COUNT + 1) * sizes.row, maxHeight: '34%' },
    section: { paddingHorizontal: spacing.screenMargin },
    banner: { marginTop: spacing.lg },
  });
