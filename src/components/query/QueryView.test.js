import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import {
  createClubSummary,
  createErrorResponse,
  createNetworkError,
  delayForever,
  enterForeground,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
  waitForStoredText,
} from '../../../dev/testing';
import { Routes } from '../../navigation/routes';
import { api, useGetClubQuery } from '../../services/api';
import { QueryView } from './QueryView';

const CLUB_ROUTE = 'GET /clubs/:clubId';
const club = createClubSummary({ name: 'Riverside XI' });
const renamedClub = { ...club, name: 'Riverside CC' };

function ClubNameScreen() {
  const query = useGetClubQuery({ clubId: club.id });

  return <QueryView query={query}>{({ name }) => <Text>{name}</Text>}</QueryView>;
}

function renderClubName(response, options) {
  return renderScreen(ClubNameScreen, { api: { [CLUB_ROUTE]: response }, ...options });
}

async function renderStoredClub() {
  const result = await renderClubName(club);
  await screen.findByText(club.name);
  await waitForStoredText(result.services, 'offlineCache', club.name);
  return result;
}

describe('without content', () => {
  it('shows a placeholder while loading', async () => {
    await renderClubName(delayForever);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const { user } = await renderClubName(createNetworkError());
    const retryButton = await findButton('Retry');
    mockRoute(CLUB_ROUTE, club);

    await user.press(retryButton);

    expect(await screen.findByText(club.name)).toBeOnTheScreen();
  });

  it('offers a way back from a missing resource', async () => {
    const { user } = await renderClubName(createErrorResponse(404, 'not_found'));

    await pressButtons(user, 'Go back');

    expect(getCurrentRoute().name).toBe(Routes.MAIN_TABS);
  });

  it('loads when the connection returns', async () => {
    const { services } = await renderClubName(club, { isOffline: true });
    await screen.findByText('You’re offline');

    await act(() => services.connectivity.setOnline(true));

    expect(await screen.findByText(club.name)).toBeOnTheScreen();
  });
});

describe('with content', () => {
  it('refetches after a write under a related tag', async () => {
    const { store } = await renderStoredClub();
    mockRoute('PUT /clubs/:clubId/join-request', null);
    mockRoute(CLUB_ROUTE, renamedClub);

    await act(() => store.dispatch(api.endpoints.requestToJoin.initiate({ clubId: club.id })));

    expect(await screen.findByText(renamedClub.name)).toBeOnTheScreen();
  });

  it('refetches when the app returns to the foreground', async () => {
    await renderStoredClub();
    mockRoute(CLUB_ROUTE, renamedClub);

    await enterForeground();

    expect(await screen.findByText(renamedClub.name)).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  it('shows the stored content under the Offline bar', async () => {
    const { services } = await renderStoredClub();

    await renderClubName(renamedClub, { services, isOffline: true });

    expect(await screen.findByText(club.name)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · updated /)).toBeOnTheScreen();
  });

  it('shows the stored content while the request is pending', async () => {
    const { services } = await renderStoredClub();

    await renderClubName(delayForever, { services });

    expect(await screen.findByText(club.name)).toBeOnTheScreen();
  });

  it('replaces the stored content with the response', async () => {
    const { services } = await renderStoredClub();

    await renderClubName(renamedClub, { services });

    expect(await screen.findByText(renamedClub.name)).toBeOnTheScreen();
  });

  it('removes stored content that is no longer available', async () => {
    const { services } = await renderStoredClub();

    const { store } = await renderClubName(createErrorResponse(404, 'not_found'), { services });

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
    expect(store.getState().offlineCache.entries).toEqual({});
  });
});
