import { screen } from '@testing-library/react-native';

import { Routes } from '../../src/navigation/routes';
import { PlaceMapScreen } from '../../src/screens/places/PlaceMapScreen';
import { PlacePickerScreen } from '../../src/screens/places/PlacePickerScreen';
import { pressButtons } from './buttons';
import { createPage, createPlace } from './factories';
import { mockRoute } from './mockServer';

export const PLACE_SCREENS = {
  [Routes.PLACE_PICKER]: PlacePickerScreen,
  [Routes.PLACE_MAP]: PlaceMapScreen,
};

/** Opens the field named `fieldLabel` and presses `place`. Render with `PLACE_SCREENS`. */
export async function pickLocality(user, fieldLabel, place = createPlace()) {
  mockRoute('GET /places', createPage([place]));
  await pressButtons(user, fieldLabel);
  await user.paste(await screen.findByRole('searchbox'), place.name);
  await pressButtons(user, new RegExp(place.pinCode));
}

/** Sets the venue field named `fieldLabel` to `venueName`, at the position of `createPlace()`. */
export async function pickVenue(user, fieldLabel, venueName) {
  await pickLocality(user, fieldLabel);
  await user.paste(await screen.findByLabelText('Venue name'), venueName);
  await pressButtons(user, 'Use this venue');
}
