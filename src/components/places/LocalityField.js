import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '../../hooks/useFeedback';
import { api, getErrorMessage } from '../../services/api';
import { useStyles } from '../../theme';
import { LabeledControl, PickerField } from '../ui';
import { LocateButton } from './LocateButton';
import { PlaceKind, usePlacePicker } from './usePlacePicker';

/** `value` is null or a place's `{ id, label, lat, lng }`: its centre, never the user's position. */
export function LocalityField({ label, value, onChange, error, hint, hintIcon }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { showError } = useFeedback();
  const openPicker = usePlacePicker(PlaceKind.LOCALITY, onChange);
  const [fetchNearestLocalities] = api.endpoints.listNearestLocalities.useLazyQuery();

  async function selectNearestLocality(position) {
    const response = await fetchNearestLocalities(position);
    if (response.isError) {
      showError(getErrorMessage(response.error));
    } else if (response.data.items.length === 0) {
      showError(t('errors.location_outside_india'));
    } else {
      onChange(response.data.items[0].place);
    }
  }

  return (
    <LabeledControl label={label} hint={error ? undefined : hint} hintIcon={hintIcon}>
      <View style={styles.row}>
        <PickerField
          aria-label={label}
          value={value?.label}
          placeholder={t('places.localityPlaceholder')}
          icon="map-marker"
          trailingIcon="chevron-right"
          error={error}
          onPress={() => openPicker({ currentPlace: value })}
          style={styles.select}
        />
        <LocateButton variant="tonal" onPosition={selectNearestLocality} />
      </View>
    </LabeledControl>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    select: { flex: 1 },
  });
