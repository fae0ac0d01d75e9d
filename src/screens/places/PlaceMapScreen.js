import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceKind } from '../../components/places';
import { NavigationHeader, Screen } from '../../components/ui';
import { LocalityPanel } from './LocalityPanel';
import { PinMap } from './PinMap';
import { VenuePanel } from './VenuePanel';

export function PlaceMapScreen({ navigation, route }) {
  const { kind, returnRouteName, origin, initialPin = null, initialName } = route.params;
  const { t } = useTranslation();
  const [pin, setPin] = useState(initialPin);

  const returnPlace = pickedPlace =>
    navigation.popTo(returnRouteName, { pickedPlace }, { merge: true });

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
