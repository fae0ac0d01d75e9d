import { screen, waitFor } from '@testing-library/react-native';

import {
  createCurrentUser,
  createNetworkError,
  createPlace,
  delayForever,
  getCurrentRoute,
  mockRoute,
  pressButtons,
} from '../../../dev/testing';
import { pickLocality } from '../../../dev/testing/placePicker';
import { createUserWithoutProfile } from '../../../dev/testing/playerFactories';
import { renderApp } from '../../../dev/testing/renderApp';
import { Routes } from '../../navigation/routes';

const currentUser = createUserWithoutProfile();
const savedUser = createCurrentUser({ id: currentUser.id });

async function fillRequiredFields(user) {
  await user.paste(screen.getByLabelText('Name'), 'K. Ravi');
  await user.press(screen.getByRole('radio', { name: 'Wicketkeeper' }));
  await pickLocality(user, 'Home locality', createPlace({ id: 7, lat: 18.5, lng: 73.8 }));
}

it('saves the profile and opens Home', async () => {
  const requests = mockRoute('PUT /me/profile', savedUser);
  const { user } = await renderApp({ currentUser });
  await fillRequiredFields(user);

  await pressButtons(user, 'Save and continue');

  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.HOME));
  expect(requests[0].body).toEqual({
    displayName: 'K. Ravi',
    role: 'wicketkeeper',
    battingStyle: 'right',
    bowlingStyle: null,
    achievements: [],
    homeLat: 18.5,
    homeLng: 73.8,
    localityId: 7,
  });
});

it('retries a failed photo upload from Home', async () => {
  const api = {
    'PUT /me/profile': savedUser,
    'PUT /me/photo': createNetworkError(),
    'GET /home': delayForever,
  };
  const { user } = await renderApp({ currentUser, api });
  await fillRequiredFields(user);
  await pressButtons(user, 'Add photo', 'Choose from gallery', 'Save and continue');
  await screen.findByText('Your profile is saved, but not your photo');
  const uploads = mockRoute('PUT /me/photo', { photoUrl: '/media/photo.webp' });

  await pressButtons(user, 'Retry');

  await waitFor(() => expect(uploads).toHaveLength(1));
  expect(getCurrentRoute().name).toBe(Routes.HOME);
});

it('offers no photo to a suspended user who registers again', async () => {
  const suspension = { reason: 'abuse', until: null };

  await renderApp({ currentUser: { ...currentUser, suspension } });

  expect(screen.getByRole('button', { name: 'Save and continue' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
});

it('marks each missing field', async () => {
  const { user } = await renderApp({ currentUser });

  await pressButtons(user, 'Save and continue');

  expect(await screen.findByText('Name must be 2–40 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your role.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a locality.')).toBeOnTheScreen();
});

it('signs out', async () => {
  const { user } = await renderApp({ currentUser, api: { 'POST /auth/sign-out': null } });

  await pressButtons(user, 'Sign out');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});
