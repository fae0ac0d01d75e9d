import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { UnavailableMapView } from '../../../dev/fakes/FakeMapView';
import {
  createCurrentUser,
  createNearestPage,
  createNetworkError,
  createPlace,
  findButton,
  getButton,
  mockRoute,
  pressButtons,
} from '../../../dev/testing';
import { renderPlaceField } from '../../../dev/testing/renderPlaceField';
import { LocalityField, VenueField } from '../../components/places';

const MAP_CENTER_Y = 280;
const KOTHRUD = createPlace();
const KARVE_NAGAR = createPlace({ id: 2, name: 'Karve Nagar', lat: 18.4898, lng: 73.8203 });

async function openMap(Field, { nearestPlaces = [KOTHRUD, KARVE_NAGAR], ...options } = {}) {
  const api = { 'GET /places/nearest': createNearestPage(nearestPlaces) };
  const result = await renderPlaceField(Field, { api, ...options });
  await pressButtons(result.user, 'Place');
  await pressButtons(result.user, /Choose on the map/);
  return result;
}

async function dropPin(locationY = 100) {
  const map = await screen.findByTestId('map');
  await fireEvent.press(map, { nativeEvent: { locationX: 195, locationY } });
}

it('selects the locality nearest to the pin', async () => {
  await openMap(LocalityField);

  await dropPin();

  expect(await screen.findByRole('radio', { name: /Kothrud/ })).toBeChecked();
});

it('returns the centre of the chosen locality, not the pin', async () => {
  const { user, onChange } = await openMap(LocalityField);
  await dropPin();
  await user.press(await screen.findByRole('radio', { name: /Karve Nagar/ }));

  await pressButtons(user, 'Use this locality');

  expect(onChange).toHaveBeenCalledWith(KARVE_NAGAR);
});

it('selects the nearest locality again after the pin moves', async () => {
  const { user } = await openMap(LocalityField);
  await dropPin();
  await user.press(await screen.findByRole('radio', { name: /Karve Nagar/ }));
  const warje = createPlace({ id: 3, name: 'Warje' });
  mockRoute('GET /places/nearest', createNearestPage([warje, KARVE_NAGAR]));

  await dropPin(400);

  expect(await screen.findByRole('radio', { name: /Warje/ })).toBeChecked();
});

it('zooms in on a first pin dropped on the map of all India', async () => {
  const services = createFakeServices();
  services.location.setPermissionStatus('denied');
  await openMap(LocalityField, { services, currentUser: createCurrentUser({ homePlace: null }) });
  const requests = mockRoute('GET /places/nearest', createNearestPage());
  await dropPin();

  await dropPin(MAP_CENTER_Y + 100);

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(Number(requests[1].query.lat)).toBeCloseTo(Number(requests[0].query.lat), 0);
});

it('centres the map on the first pin', async () => {
  const { user, onChange } = await openMap(VenueField);
  const requests = mockRoute('GET /places/nearest', createNearestPage());
  await dropPin();
  await user.paste(await screen.findByLabelText('Venue name'), 'Oval');

  await dropPin(MAP_CENTER_Y);

  await pressButtons(user, 'Use this venue');
  expect(onChange.mock.lastCall[0].lat).toBeCloseTo(Number(requests[0].query.lat), 5);
});

it('repeats a failed lookup on Retry', async () => {
  const { user } = await openMap(LocalityField);
  mockRoute('GET /places/nearest', createNetworkError());
  await dropPin();
  const retryButton = await findButton('Retry');
  mockRoute('GET /places/nearest', createNearestPage());

  await user.press(retryButton);

  expect(await screen.findByRole('radio', { name: /Kothrud/ })).toBeChecked();
});

it.each([
  ['Use this locality', LocalityField],
  ['Use this venue', VenueField],
])('disables "%s" for a pin outside India', async (buttonName, Field) => {
  await openMap(Field, { nearestPlaces: [] });

  await dropPin();

  expect(await screen.findByText(/Tappa covers India only/)).toBeOnTheScreen();
  expect(getButton(buttonName)).toBeDisabled();
});

it('finds a locality from the device position when the map is unavailable', async () => {
  const services = createFakeServices({ MapView: UnavailableMapView });
  const { user } = await openMap(LocalityField, { services });
  await screen.findByText('The map couldn’t load');

  await pressButtons(user, 'Use my current location');

  expect(await screen.findByRole('radio', { name: /Kothrud/ })).toBeChecked();
});

it('returns a venue at the pin', async () => {
  const { user, onChange } = await openMap(VenueField);
  await dropPin();
  await user.type(await screen.findByLabelText('Venue name'), 'Oval');

  await pressButtons(user, 'Use this venue');

  const [venue] = onChange.mock.lastCall;
  expect(venue.name).toBe('Oval');
  expect(venue.lat).toBeGreaterThan(KOTHRUD.lat);
});

it('requires a venue name', async () => {
  const { user, onChange } = await openMap(VenueField);
  await dropPin();

  await pressButtons(user, 'Use this venue');

  expect(await screen.findByText('Venue name must be 2–120 characters.')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
