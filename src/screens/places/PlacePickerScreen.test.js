import { screen } from '@testing-library/react-native';

import {
  createNetworkError,
  createPage,
  createPlace,
  findButton,
  getButton,
  mockRoute,
  pressButtons,
} from '../../../dev/testing';
import { pickLocality, pickVenue } from '../../../dev/testing/placePicker';
import { renderPlaceField } from '../../../dev/testing/renderPlaceField';
import { LocalityField, VenueField } from '../../components/places';

const KOTHRUD = createPlace();
const RECENT_VENUE = { name: 'Law College Ground', lat: 18.51, lng: 73.83 };

async function searchPlaces(user, text) {
  await pressButtons(user, 'Place');
  await user.type(await screen.findByRole('searchbox'), text);
}

it('shows the district, state and PIN code of a result', async () => {
  const api = { 'GET /places': createPage([KOTHRUD]) };
  const { user } = await renderPlaceField(LocalityField, { api });

  await searchPlaces(user, 'ko');

  expect(await screen.findByText('Pune, Maharashtra · 411038')).toBeOnTheScreen();
});

it('searches from the device position', async () => {
  const requests = mockRoute('GET /places', createPage([KOTHRUD]));
  const { user } = await renderPlaceField(LocalityField);

  await searchPlaces(user, ' ko');

  await screen.findByText('Kothrud');
  expect(requests.map(request => request.query)).toEqual([
    { q: 'ko', lat: '18.5074', lng: '73.8077' },
  ]);
});

it('returns the chosen locality to the field once', async () => {
  const { user, onChange } = await renderPlaceField(LocalityField);

  await pickLocality(user, 'Place', KOTHRUD);

  expect(onChange.mock.calls).toEqual([[KOTHRUD]]);
});

it('returns a venue with the typed name and the position of the result', async () => {
  const { user, onChange } = await renderPlaceField(VenueField);

  await pickVenue(user, 'Place', ' Pandit Farms ');

  expect(onChange).toHaveBeenCalledWith({ name: 'Pandit Farms', lat: 18.5074, lng: 73.8077 });
});

it('returns a recent venue in one press', async () => {
  const props = { recentVenues: [RECENT_VENUE] };
  const { user, onChange } = await renderPlaceField(VenueField, { props });
  await pressButtons(user, 'Place');

  await pressButtons(user, /Law College Ground/);

  expect(onChange).toHaveBeenCalledWith(RECENT_VENUE);
});

it('opens the current venue for renaming', async () => {
  const { user } = await renderPlaceField(VenueField, { props: { value: RECENT_VENUE } });
  await pressButtons(user, 'Place');

  await pressButtons(user, /Rename it or move the pin/);

  expect(await screen.findByLabelText('Venue name')).toHaveDisplayValue(RECENT_VENUE.name);
});

it('lists a current venue that is also recent once', async () => {
  const props = { value: RECENT_VENUE, recentVenues: [RECENT_VENUE] };
  const { user } = await renderPlaceField(VenueField, { props });

  await pressButtons(user, 'Place');

  expect(await screen.findAllByText(RECENT_VENUE.name)).toHaveLength(1);
});

it('offers the map when nothing matches', async () => {
  const api = { 'GET /places': createPage([]) };
  const { user } = await renderPlaceField(LocalityField, { api });

  await searchPlaces(user, 'zz');

  expect(await screen.findByText('We don’t have that name')).toBeOnTheScreen();
  expect(getButton(/Choose on the map/)).toBeOnTheScreen();
});

it('uses the text of a search without results as the venue name', async () => {
  const api = { 'GET /places': createPage([]) };
  const { user } = await renderPlaceField(VenueField, { api });
  await searchPlaces(user, 'Oval');
  await screen.findByText(/name the ground in the next step/);

  await pressButtons(user, /My location/);

  expect(await screen.findByLabelText('Venue name')).toHaveDisplayValue('Oval');
});

it('repeats a failed search on Retry', async () => {
  const api = { 'GET /places': createNetworkError() };
  const { user } = await renderPlaceField(LocalityField, { api });
  await searchPlaces(user, 'ko');
  const retryButton = await findButton('Retry');
  mockRoute('GET /places', createPage([KOTHRUD]));

  await user.press(retryButton);

  expect(await screen.findByText('Kothrud')).toBeOnTheScreen();
});
