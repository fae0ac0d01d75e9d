import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormTextField } from '../../components/form';
import { ActionBar, Banner, Button } from '../../components/ui';
import { useNearestLocalities } from '../../hooks/useNearestLocalities';
import { limits } from '../../services/api';
import { createTextRules } from '../../utils/validation';

export function VenuePanel({ pin, initialName, onConfirm }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { nearestLocality, isOutsideIndia } = useNearestLocalities(pin);
  const form = useForm({ defaultValues: { name: initialName } });
  const nameLimits = limits.MatchSchedule.venueName;

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ActionBar>
        {isOutsideIndia && <Banner tone="warning" message={t('errors.location_outside_india')} />}
        <FormTextField
          control={form.control}
          name="name"
          label={t('places.map.venueName')}
          placeholder={t('places.map.venueNamePlaceholder')}
          hint={
            nearestLocality
              ? t('places.map.nearLocality', { locality: nearestLocality.label })
              : t('places.map.venueNameHint')
          }
          hintIcon="map-marker-outline"
          rules={createTextRules(nameLimits, t('places.map.venueNameLength', nameLimits))}
          autoCapitalize="words"
          enterKeyHint="done"
          selectTextOnFocus
        />
        <Button
          label={t('places.map.confirmVenue')}
          disabled={isOutsideIndia}
          onPress={form.handleSubmit(({ name }) => onConfirm({ name: name.trim(), ...pin }))}
        />
      </ActionBar>
    </KeyboardStickyView>
  );
}
