import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import {
  createErrorResponse,
  createNearestPage,
  createNetworkError,
  createPlace,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
  waitForStoredText,
} from '../../../dev/testing';
import { createOwnedClub } from '../../../dev/testing/clubFactories';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { Routes } from '../../navigation/routes';
import { CreateClubScreen } from './CreateClubScreen';

const BHOPAL_POSITION = { lat: 23.26, lng: 77.41 };

beforeEach(() => {
  mockRoute('GET /places/nearest', createNearestPage());
});

// In the app, Home has read the position before the form opens.
function LocatedCreateClubScreen(props) {
  return useDeviceLocation().position && <CreateClubScreen {...props} />;
}

async function renderNamedClubForm(name = 'Riverside XI') {
  const view = await renderScreen(CreateClubScreen);
  await view.user.paste(screen.getByLabelText('Club name'), name);
  return view;
}

async function pickLogo(user) {
  await pressButtons(user, 'Add a logo', 'Take a photo');
}

it('sends the centre of the home locality and the chosen roles', async () => {
  const requests = mockRoute('POST /clubs', createOwnedClub());
  const { id: localityId, lat, lng } = createPlace();
  const { user } = await renderNamedClubForm();
  await user.press(screen.getByRole('checkbox', { name: 'Bowler' }));

  await pressButtons(user, 'Create club');

  await screen.findByText('Club created');
  expect(requests[0].body).toEqual({
    name: 'Riverside XI',
    description: '',
    recruiting: true,
    recruitingRoles: ['bowler'],
    localityId,
    lat,
    lng,
  });
});

it('asks for the locality when the device is far from home', async () => {
  const services = createFakeServices();
  services.location.setPosition(BHOPAL_POSITION);
  const { user } = await renderScreen(LocatedCreateClubScreen, { services });

  await pressButtons(user, 'Create club');

  expect(await screen.findByText('Choose a locality.')).toBeOnTheScreen();
});

it('refuses a name of two characters', async () => {
  const { user } = await renderNamedClubForm('XI');

  await pressButtons(user, 'Create club');

  expect(await screen.findByText('Club name must be 3–50 characters.')).toBeOnTheScreen();
});

it('refuses a description of 501 characters', async () => {
  const { user } = await renderScreen(CreateClubScreen);

  await user.paste(screen.getByLabelText('About the club'), 'a'.repeat(501));

  expect(await screen.findByRole('alert')).toHaveTextContent(/500/);
});

it('says that the name is taken', async () => {
  const fieldErrors = { name: 'club_name_taken' };
  mockRoute('POST /clubs', createErrorResponse(409, 'club_name_taken', { fieldErrors }));
  const { user } = await renderNamedClubForm();

  await pressButtons(user, 'Create club');

  expect(await screen.findByText(/That name is taken/)).toBeOnTheScreen();
});

it('retries a failed save with the same values and idempotency key', async () => {
  const failedRequests = mockRoute('POST /clubs', createNetworkError());
  const { user } = await renderNamedClubForm();
  await pressButtons(user, 'Create club');
  const retryButton = await findButton('Retry');
  const requests = mockRoute('POST /clubs', createOwnedClub());

  await user.press(retryButton);

  await screen.findByText('Club created');
  expect(requests[0].headers['idempotency-key']).toEqual(expect.any(String));
  expect(requests).toEqual(failedRequests);
});

it('sends a restored draft with the idempotency key of its failed save', async () => {
  const failedRequests = mockRoute('POST /clubs', createNetworkError());
  const firstLaunch = await renderNamedClubForm();
  await pressButtons(firstLaunch.user, 'Create club');
  await findButton('Retry');
  await waitForStoredText(firstLaunch.services, 'drafts', 'Riverside XI');
  const requests = mockRoute('POST /clubs', createOwnedClub());
  const { user } = await renderScreen(CreateClubScreen, { services: firstLaunch.services });

  await pressButtons(user, 'Create club');

  await screen.findByText('Club created');
  expect(requests).toEqual(failedRequests);
});

it('opens the saved club when the logo upload fails and is skipped', async () => {
  const club = createOwnedClub();
  mockRoute('POST /clubs', club);
  mockRoute('PUT /clubs/:clubId/logo', createNetworkError());
  const { user } = await renderNamedClubForm();
  await pickLogo(user);
  await pressButtons(user, 'Create club');

  await pressButtons(user, 'Not now');

  await screen.findByText('Club created');
  expect(getCurrentRoute()).toEqual({ name: Routes.CLUB_DETAIL, params: { clubId: club.id } });
});

it('retries only the logo after a failed upload', async () => {
  const clubRequests = mockRoute('POST /clubs', createOwnedClub());
  mockRoute('PUT /clubs/:clubId/logo', createNetworkError());
  const { user } = await renderNamedClubForm();
  await pickLogo(user);
  await pressButtons(user, 'Create club');
  const retryButton = await findButton('Retry');
  const logoRequests = mockRoute('PUT /clubs/:clubId/logo', {});

  await user.press(retryButton);

  await screen.findByText('Club created');
  expect(clubRequests).toHaveLength(1);
  expect(logoRequests).toHaveLength(1);
});

it('offers the system settings when the camera permission is denied', async () => {
  const { user, services } = await renderScreen(CreateClubScreen);
  services.imagePicker.setFailure('permission_denied');
  await pickLogo(user);

  await pressButtons(user, 'Open settings');

  expect(services.links.hasOpenedSettings()).toBe(true);
});

it('disables creating a club while offline', async () => {
  await renderScreen(CreateClubScreen, { isOffline: true });

  expect(await findButton('Create club')).toBeDisabled();
  expect(screen.getByText('Connect to post')).toBeOnTheScreen();
});
