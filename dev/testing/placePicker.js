import { screen } from '@testing-library/react-native';

import { createPage, createPlace } from './factories';
import { mockRoute } from './mockServer';

/** A response of `GET /places/nearest` with `places` 1 km apart. */
export function createNearestPage(places = [createPlace()]) {
  return createPage(places.map((place, index) => ({ place, distanceKm: index + 1 })));
}

/** Opens the place field named `fieldLabel` and presses `place`. Render with `placeScreens`. */
export async function pickLocality(user, fieldLabel, place = createPlace()) {
  mockRoute('GET /places', createPage([place]));
  await user.press(await screen.findByRole('button', { name: fieldLabel }));
  await user.paste(await screen.findByRole('searchbox'), place.name);
  await user.press(await screen.findByRole('button', { name: new RegExp(place.pinCode) }));
}

/** Sets the venue field named `fieldLabel` to `venueName`, at the position of `createPlace()`. */
export async function pickVenue(user, fieldLabel, venueName) {
  await pickLocality(user, fieldLabel);
  await user.paste(await screen.findByLabelText('Venue name'), venueName);
  await user.press(screen.getByRole('button', { name: 'Use this venue' }));
}
