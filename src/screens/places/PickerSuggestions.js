import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView, IconTile, ListItem, SectionHeader } from '../../components/ui';
import { useStyles } from '../../theme';

const getVenueKey = venue => venue && [venue.name, venue.lat, venue.lng].join();

/** The picker's content before the user types. */
export function PickerSuggestions({
  kind,
  currentVenue,
  recentVenues,
  onEditVenue,
  onSelectVenue,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const otherVenues = recentVenues.filter(
    venue => getVenueKey(venue) !== getVenueKey(currentVenue),
  );

  if (!currentVenue && recentVenues.length === 0) {
    return (
      <EmptyView
        title={t(`places.picker.prompts.${kind}`)}
        message={t(`places.picker.hints.${kind}`)}
      />
    );
  }

  return (
    <View style={styles.list}>
      {currentVenue && (
        <ListItem
          title={currentVenue.name}
          subtitle={t('places.picker.editVenue')}
          leading={<IconTile icon="pencil-outline" tone="neutral" />}
          onPress={() => onEditVenue(currentVenue)}
        />
      )}
      {otherVenues.length > 0 && <SectionHeader title={t('places.picker.recentVenues')} />}
      {otherVenues.map(venue => (
        <ListItem
          key={getVenueKey(venue)}
          title={venue.name}
          leading={<IconTile icon="history" tone="neutral" />}
          hasChevron={false}
          onPress={() => onSelectVenue(venue)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ list: { paddingHorizontal: spacing.screenMargin } });
