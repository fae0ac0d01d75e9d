import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createFakeServices } from '../../../dev/fakes';
import {
  createChallengeSummary,
  createClubSummary,
  createCurrentUser,
  createErrorResponse,
  createPage,
  createPlace,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createNearbyClub, createNearbyPlayer } from '../../../dev/testing/discoverFactories';
import { Routes } from '../../navigation/routes';
import { selectPreferences } from '../../store/preferencesSlice';
import { DiscoverScreen } from './DiscoverScreen';

const ownClub = createClubSummary();
const captain = createCurrentUser({ clubs: [{ club: ownClub, role: 'captain' }] });

async function renderSegment(segment, items, options) {
  const requests = mockRoute(`GET /discover/${segment}`, createPage(items));
  const testContext = await renderScreen(DiscoverScreen, { params: { segment }, ...options });
  return { ...testContext, requests };
}

async function chooseRadius(user, name) {
  await pressButtons(user, '25 km');
  await user.press(await screen.findByRole('radio', { name }));
}

function expectLastQuery(requests, expectedQuery) {
  return waitFor(() => expect(requests.at(-1).query).toMatchObject(expectedQuery));
}

describe('results', () => {
  it.each([
    ['players', createNearbyPlayer(), 'Imran Shaikh', Routes.PLAYER_PROFILE, 'playerId'],
    ['clubs', createNearbyClub(), 'Riverside XI', Routes.CLUB_DETAIL, 'clubId'],
    [
      'challenges',
      createChallengeSummary(),
      'Baner Blasters',
      Routes.CHALLENGE_DETAIL,
      'challengeId',
    ],
  ])('opens the detail of one of the %s', async (segment, item, title, name, paramName) => {
    const { user } = await renderSegment(segment, [item]);

    await user.press(await screen.findByText(title));

    expect(getCurrentRoute()).toEqual({ name, params: { [paramName]: item.id } });
  });

  it('shows a club’s distance, squad size, form and needed role', async () => {
    await renderSegment('clubs', [
      createNearbyClub({
        recruiting: true,
        recruitingRoles: ['wicketkeeper'],
        recentForm: ['win', 'loss'],
      }),
    ]);

    expect(await findButton(/Karve Nagar · 1.8 km · 18 players/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recent form: Won, Lost')).toBeOnTheScreen();
    expect(screen.getByText('Needs a keeper')).toBeOnTheScreen();
  });

  it('marks a challenge from the user’s own club', async () => {
    await renderSegment('challenges', [createChallengeSummary({ fromClub: ownClub })], {
      currentUser: captain,
    });

    expect(await screen.findByText('Yours')).toBeOnTheScreen();
  });

  it('replaces the list when another segment is chosen', async () => {
    mockRoute('GET /discover/players', createPage([createNearbyPlayer()]));
    const { user } = await renderSegment('clubs', [createNearbyClub()]);
    await screen.findByText('Riverside XI');

    await user.press(screen.getByRole('tab', { name: 'Players' }));

    expect(await screen.findByText('Imran Shaikh')).toBeOnTheScreen();
    expect(screen.queryByText('Riverside XI')).not.toBeOnTheScreen();
  });

  it('offers Retry after a failed load', async () => {
    await renderScreen(DiscoverScreen, {
      api: { 'GET /discover/clubs': createErrorResponse(500, 'internal_error') },
    });

    expect(await findButton('Retry')).toBeOnTheScreen();
  });
});

describe('search area', () => {
  const currentUser = createCurrentUser({
    homePlace: createPlace({ name: 'Baner', lat: 18.559, lng: 73.7868 }),
  });

  it('centres on the device position', async () => {
    const { requests } = await renderSegment('clubs', [], { currentUser });

    await expectLastQuery(requests, { lat: '18.507', lng: '73.808' });
  });

  it('centres on the home locality and says so when permission is denied', async () => {
    const services = createFakeServices();
    services.location.setPermissionStatus('denied');

    const { requests } = await renderSegment('clubs', [], { currentUser, services });

    expect(await screen.findByText(/Baner, your home locality/)).toBeOnTheScreen();
    await expectLastQuery(requests, { lat: '18.559', lng: '73.7868' });
  });

  it('searches within the chosen radius', async () => {
    const { user, requests } = await renderSegment('clubs', []);

    await chooseRadius(user, '10 km');

    await expectLastQuery(requests, { radiusKm: '10' });
  });

  it('offers 5, 10, 25 and 50 km', async () => {
    const { user } = await renderSegment('clubs', []);

    await pressButtons(user, '25 km');

    expect(await screen.findAllByRole('radio', { name: /^(5|10|25|50) km/ })).toHaveLength(4);
  });

  it('stores the chosen radius', async () => {
    const { user, store } = await renderSegment('clubs', []);

    await chooseRadius(user, '10 km');

    expect(selectPreferences(store.getState()).discoverRadiusKm).toBe(10);
  });
});

describe('filters', () => {
  it.each([
    ['clubs', 'Recruiting', { recruiting: 'true' }],
    ['challenges', 'This weekend', { thisWeekend: 'true' }],
    ['challenges', 'Free', { free: 'true' }],
  ])('narrows the %s by "%s"', async (segment, name, expectedQuery) => {
    const { user, requests } = await renderSegment(segment, []);

    await user.press(screen.getByRole('checkbox', { name }));

    await expectLastQuery(requests, expectedQuery);
  });

  it.each([
    ['players', 'Role', 'Wicketkeeper', { role: 'wicketkeeper' }],
    ['challenges', 'Ball', 'Leather', { ballType: 'leather' }],
  ])('narrows the %s by a chosen "%s"', async (segment, chipName, optionName, expectedQuery) => {
    const { user, requests } = await renderSegment(segment, []);
    await pressButtons(user, chipName);

    await user.press(await screen.findByRole('radio', { name: optionName }));

    await expectLastQuery(requests, expectedQuery);
  });

  it.each([
    ['trims', ' 100% ', '100%'],
    ['shortens', 'a'.repeat(500), 'a'.repeat(120)],
  ])('%s a pasted name and searches for it', async (_, text, expectedTerm) => {
    const { user, requests } = await renderSegment('clubs', []);
    await pressButtons(user, 'Search');

    await user.paste(screen.getByLabelText('Search clubs by name'), text);

    await expectLastQuery(requests, { q: expectedTerm });
  });

  it.each([
    ['Cancel', user => pressButtons(user, 'Cancel')],
    ['Android’s back button', () => act(() => DeviceEventEmitter.emit('hardwareBackPress'))],
  ])('ends the search on %s', async (_, cancelSearch) => {
    const { user } = await renderSegment('clubs', []);
    await pressButtons(user, 'Search');
    await user.paste(screen.getByLabelText('Search clubs by name'), 'Kings');
    await screen.findByText('No matching clubs within 25 km');

    await cancelSearch(user);

    expect(await screen.findByText('No clubs within 25 km')).toBeOnTheScreen();
  });
});

describe('without results', () => {
  it('offers the next wider radius', async () => {
    const { user, requests } = await renderSegment('players', []);

    await pressButtons(user, 'Look within 50 km');

    await expectLastQuery(requests, { radiusKm: '50' });
  });

  it('offers to clear the filters', async () => {
    const { user } = await renderSegment('clubs', []);
    await user.press(screen.getByRole('checkbox', { name: 'Recruiting' }));

    await pressButtons(user, 'Clear filters');

    expect(screen.getByRole('checkbox', { name: 'Recruiting' })).not.toBeChecked();
  });

  it.each([
    ['players', 'Invite players', { name: Routes.INVITE_PLAYERS, params: { clubId: ownClub.id } }],
    ['clubs', 'Create a club', { name: Routes.CREATE_CLUB }],
    ['challenges', 'Post challenge', { name: Routes.POST_CHALLENGE }],
  ])('leads a captain from no %s to "%s"', async (segment, buttonName, expectedRoute) => {
    const { user } = await renderSegment(segment, [], { currentUser: captain });

    await pressButtons(user, buttonName);

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });
});
