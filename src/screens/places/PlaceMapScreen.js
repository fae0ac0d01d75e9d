import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceKind, useReturnPlace } from '../../components/places';
import { NavigationHeader, Screen } from '../../components/ui';
import { LocalityPanel } from './LocalityPanel';
import { PinMap } from './PinMap';
import { VenuePanel } from './VenuePanel';

export function PlaceMapScreen({ route }) {
  const { kind, origin, initialPin = null, initialName } = route.params;
  const { t } = useTranslation();
  const returnPlace = useReturnPlace();
  const [pin, setPin] = useState(initialPin);

  return (
    <Screen>
      <NavigationHeader title={t(`places.map.titles.${kind}`)} />
      <PinMap origin={origin} pin={pin} onPinChange={setPin} />
      {pin && kind === PlaceKind.LOCALITY && <LocalityPanel pin={pin} onConfirm={returnPlace} />}
      {pin && kind === PlaceKind.VENUE && (
        <VenuePanel pin={pin} initialName={initialName} onConfirm={returnPlace} />
      )}
    </Screen>
  );
}
