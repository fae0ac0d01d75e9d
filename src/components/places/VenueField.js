import { useTranslation } from 'react-i18next';

import { LabeledControl, PickerField } from '../ui';
import { PlaceKind, usePlacePicker } from './usePlacePicker';
import { VenueCard } from './VenueCard';

/** `value` is null or, like each of `recentVenues`, `{ name, lat, lng }`. */
export function VenueField({ label, value, onChange, error, recentVenues }) {
  const { t } = useTranslation();
  const openPicker = usePlacePicker(PlaceKind.VENUE, onChange);
  const handlePress = () => openPicker({ currentPlace: value, recentVenues });

  if (!value) {
    return (
      <PickerField
        label={label}
        placeholder={t('places.venuePlaceholder')}
        icon="map-marker"
        trailingIcon="chevron-right"
        error={error}
        onPress={handlePress}
      />
    );
  }

  return (
    <LabeledControl label={label} error={error}>
      <VenueCard venue={value} aria-label={label} onPress={handlePress} />
    </LabeledControl>
  );
}
