import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QueryView } from '../../components/query';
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
          <SectionHeader title={t('places.map.localityQuestion')} />
          {isOutsideIndia && <Banner tone="warning" message={t('errors.location_outside_india')} />}
        </View>
        <QueryView query={query} placeholder={<ListPlaceholder count={LOCALITY_COUNT} />}>
          {page =>
            page.items.map(({ place, distanceKm }) => (
              <ListItem
                key={place.id}
                role="radio"
                aria-checked={place.id === selectedLocality.id}
                title={place.name}
                subtitle={formatPlaceRegion(place)}
                leading={<CheckMark isChecked={place.id === selectedLocality.id} />}
                value={formatDistance(distanceKm)}
                hasChevron={false}
                onPress={() => setChoice({ pin, place })}
                style={styles.section}
              />
            ))
          }
        </QueryView>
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

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    // A fixed height keeps the map still while the list reloads.
    panel: { flexGrow: 0, height: (LOCALITY_COUNT + 1) * sizes.row, maxHeight: '45%' },
    section: { paddingHorizontal: spacing.screenMargin },
  });
