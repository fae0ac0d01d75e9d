import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeServices } from '../../../../dev/fakes';
import { UnavailableMapView } from '../../../../dev/fakes/FakeMapView';
import {
  createChallengeSummary,
  createErrorResponse,
  createPage,
  findButton,
  getButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../../dev/testing';
import {
  createMapMarker,
  createNearbyClub,
  createNearbyPlayer,
} from '../../../../dev/testing/discoverFactories';
import { Routes } from '../../../navigation/routes';
import { DiscoverScreen } from '../DiscoverScreen';

const club = createNearbyClub();
const banerMarker = createMapMarker({ itemCount: 12 });
const balewadiMarker = createMapMarker({ placeName: 'Balewadi', lat: 18.5761, itemCount: 30 });

async function openMap(segment, mapResponse, options) {
  mockRoute(`GET /discover/${segment}`, createPage([]));
  mockRoute(`GET /discover/${segment}/map`, mapResponse);
  const { user } = await renderScreen(DiscoverScreen, { params: { segment }, ...options });
  await pressButtons(user, 'Map');
  return user;
}

describe('with two localities close together', () => {
  const markers = [banerMarker, balewadiMarker];
  const clusterName = 'Zoom in · 42 players';

  it('totals the players of all markers', async () => {
    await openMap('players', { markers });

    expect(await screen.findByText('42 players within 25 km')).toBeOnTheScreen();
  });

  it('splits their cluster when it is pressed', async () => {
    const user = await openMap('players', { markers });

    await pressButtons(user, clusterName);

    expect(await findButton('Baner · 12 players')).toBeOnTheScreen();
    expect(getButton('Balewadi · 30 players')).toBeOnTheScreen();
  });

  it('joins them again after recentring', async () => {
    const user = await openMap('players', { markers });
    await pressButtons(user, clusterName);

    await pressButtons(user, 'Recentre the map');

    expect(await findButton(clusterName)).toBeOnTheScreen();
  });
});

it('groups the digits of a large count', async () => {
  await openMap('players', { markers: [createMapMarker({ itemCount: 141207 })] });

  expect(await screen.findByText('1,41,207')).toBeOnTheScreen();
  expect(screen.getByText('1,41,207 players within 25 km')).toBeOnTheScreen();
});

it('shows the card of a selected club', async () => {
  const marker = createMapMarker({ club });
  const user = await openMap('clubs', { markers: [marker] });
  const requests = mockRoute('GET /discover/clubs', createPage([club]));

  await pressButtons(user, 'Riverside XI');

  expect(await findButton(/Karve Nagar · 1.8 km · 18 players/)).toBeOnTheScreen();
  expect(requests.at(-1).query.cell).toBe(marker.cell);
});

describe('in a short window', () => {
  const regularWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...regularWindow, height: 640 } }));
  afterAll(() => Dimensions.set({ window: regularWindow }));

  it('shows the terms of a selected challenge on one line', async () => {
    const challenge = createChallengeSummary({ overs: 12, entryFeeInr: 0 });
    const user = await openMap('challenges', { markers: [createMapMarker()] });
    mockRoute('GET /discover/challenges', createPage([challenge]));

    await pressButtons(user, 'Baner · 1 open challenge');

    expect(await screen.findByText(/ · 12 overs · Free$/)).toBeOnTheScreen();
  });
});

it('closes the card when the map is pressed', async () => {
  const user = await openMap('players', { markers: [banerMarker] });
  await pressButtons(user, 'Baner · 12 players');

  await fireEvent.press(screen.getByTestId('map'), { nativeEvent: { locationX: 0, locationY: 0 } });

  expect(screen.getByText('12 players within 25 km')).toBeOnTheScreen();
});

it('leads from a locality’s marker to the list of its players', async () => {
  const user = await openMap('players', { markers: [banerMarker] });
  await pressButtons(user, 'Baner · 12 players');
  const requests = mockRoute('GET /discover/players', createPage([createNearbyPlayer()]));

  await pressButtons(user, /See 12 players/);

  expect(await screen.findByText('Imran Shaikh')).toBeOnTheScreen();
  expect(requests.at(-1).query.cell).toBe(banerMarker.cell);
});

it('clears a locality like any other filter', async () => {
  const user = await openMap('players', { markers: [banerMarker] });
  await pressButtons(user, 'Baner · 12 players', /See 12 players/);

  await pressButtons(user, 'Clear filters');

  expect(screen.queryByRole('checkbox', { name: 'Baner' })).not.toBeOnTheScreen();
});

it('offers a wider radius on an empty map', async () => {
  const user = await openMap('clubs', { markers: [] });

  await pressButtons(user, 'Look within 50 km');

  expect(await screen.findByText('No clubs within 50 km')).toBeOnTheScreen();
});

it('leads to Create a club when the widest radius is empty too', async () => {
  const user = await openMap('clubs', { markers: [] });
  await pressButtons(user, 'Look within 50 km');

  await pressButtons(user, 'Create a club');

  expect(getCurrentRoute().name).toBe(Routes.CREATE_CLUB);
});

it('loads the markers on Retry after a failure', async () => {
  const user = await openMap('clubs', createErrorResponse(500, 'internal_error'));
  const retryButton = await findButton('Retry');
  mockRoute('GET /discover/clubs/map', { markers: [createMapMarker({ club })] });

  await user.press(retryButton);

  expect(await findButton('Riverside XI')).toBeOnTheScreen();
});

it('leads back to the list when the map cannot load', async () => {
  const services = createFakeServices({ MapView: UnavailableMapView });
  const api = { 'GET /discover/clubs': createPage([club]) };
  const user = await openMap('clubs', { markers: [] }, { services, api });

  await pressButtons(user, 'Show the list');

  expect(await screen.findByText('Riverside XI')).toBeOnTheScreen();
});
