import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import {
  createCurrentUser,
  createErrorResponse,
  createNetworkError,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
  waitForStoredText,
} from '../../../dev/testing';
import { Routes } from '../../navigation/routes';
import { EditProfileScreen } from './EditProfileScreen';

const PROFILE_ROUTE = 'PUT /me/profile';

async function renderEditProfile(userOverrides) {
  const currentUser = createCurrentUser(userOverrides);
  const requests = mockRoute(PROFILE_ROUTE, currentUser);
  return { requests, ...(await renderScreen(EditProfileScreen, { currentUser })) };
}

async function submitName(user, name) {
  await user.paste(screen.getByLabelText('Name'), name);
  await pressButtons(user, 'Save');
}

it.each(['प्रिया', 'K. Ravi', "Joel D'Souza", `\u202a${'a'.repeat(39)}🏏\u202c`])(
  'saves the name %j',
  async name => {
    const { user, requests } = await renderEditProfile();

    await submitName(user, name);

    await screen.findByText('Profile saved');
    expect(requests[0].body).toMatchObject({
      displayName: name,
      role: 'all_rounder',
      localityId: 1,
    });
  },
);

it('opens Home after saving', async () => {
  const { user } = await renderEditProfile();

  await submitName(user, 'K. Ravi');

  await screen.findByText('Profile saved');
  expect(getCurrentRoute()).toEqual({ name: Routes.MAIN_TABS, params: { screen: Routes.HOME } });
});

it.each(['    ', 'a'.repeat(41)])('refuses the name %j', async name => {
  const { user, requests } = await renderEditProfile();

  await submitName(user, name);

  expect(await screen.findByText('Name must be 2–40 characters.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it.each(['displayName', 'achievements.0'])('shows a server error for %s', async fieldName => {
  const { user } = await renderEditProfile({ achievements: ['Hat-trick'] });
  const fieldErrors = { [fieldName]: 'invalid_characters' };
  mockRoute(PROFILE_ROUTE, createErrorResponse(422, 'invalid_input', { fieldErrors }));

  await pressButtons(user, 'Save');

  expect(await screen.findByText(/a character we can’t save/)).toBeOnTheScreen();
});

it('keeps the name after a failed save', async () => {
  const { user } = await renderEditProfile();
  mockRoute(PROFILE_ROUTE, createNetworkError());

  await submitName(user, 'K. Ravi');

  expect(await findButton('Retry')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('K. Ravi');
});

it('clears the bowling style', async () => {
  const { user, requests } = await renderEditProfile({ bowlingStyle: 'left_arm_fast' });
  await pressButtons(user, 'Bowling');
  await user.press(await screen.findByRole('radio', { name: 'Doesn’t bowl' }));

  await pressButtons(user, 'Save');

  await screen.findByText('Profile saved');
  expect(requests[0].body.bowlingStyle).toBeNull();
});

it('prompts a bowler who has no bowling style', async () => {
  await renderEditProfile({ role: 'bowler', bowlingStyle: null });

  expect(screen.getByText('How do you bowl?')).toBeOnTheScreen();
});

it('saves the achievements without removed and blank ones', async () => {
  const { user, requests } = await renderEditProfile({ achievements: ['Hat-trick', 'Century'] });
  await pressButtons(user, 'Remove achievement 1', 'Add an achievement', 'Add an achievement');
  await user.paste(screen.getByLabelText('Achievement 3'), 'Best fielder');

  await pressButtons(user, 'Save');

  await screen.findByText('Profile saved');
  expect(requests[0].body.achievements).toEqual(['Century', 'Best fielder']);
});

it('stops at ten achievements', async () => {
  const { user } = await renderEditProfile({ achievements: Array(9).fill('Century') });

  await pressButtons(user, 'Add an achievement');

  expect(screen.getByText('You can list up to 10 achievements.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add an achievement' })).not.toBeOnTheScreen();
});

it('refuses an achievement that is too long', async () => {
  const { user, requests } = await renderEditProfile({ achievements: ['Century'] });
  await user.paste(screen.getByLabelText('Achievement 1'), 'a'.repeat(121));

  await pressButtons(user, 'Save');

  expect(await screen.findByText('Keep it to 120 characters.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it('focuses an achievement that is too long on saving', async () => {
  const { user } = await renderEditProfile({ achievements: ['Century', 'Hat-trick'] });
  await user.paste(screen.getByLabelText('Achievement 2'), 'a'.repeat(121));

  await pressButtons(user, 'Save');

  const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe('Achievement 2');
});

it('removes the saved photo', async () => {
  const removals = mockRoute('DELETE /me/photo', null);
  const { user } = await renderEditProfile({ photoUrl: '/media/photo.webp' });
  await pressButtons(user, 'Change photo', 'Remove');

  await pressButtons(user, 'Save');

  await screen.findByText('Profile saved');
  expect(removals).toHaveLength(1);
});

it('lets a suspended user remove their photo', async () => {
  const removals = mockRoute('DELETE /me/photo', null);
  const suspension = { reason: 'abuse', until: null };
  const { user } = await renderEditProfile({ photoUrl: '/media/photo.webp', suspension });
  await pressButtons(user, 'Remove photo');

  await pressButtons(user, 'Remove');

  await screen.findByText('Photo removed');
  expect(removals).toHaveLength(1);
});

it('refuses an oversized photo when it is picked', async () => {
  const { user, services } = await renderEditProfile();
  services.imagePicker.setFailure('too_large');

  await pressButtons(user, 'Add photo', 'Choose from gallery');

  expect(await screen.findByText(/That photo is too big/)).toBeOnTheScreen();
  expect(await findButton('Add photo')).toBeOnTheScreen();
});

it('uploads another photo after the server refuses one', async () => {
  const { user, services } = await renderEditProfile();
  mockRoute('PUT /me/photo', createErrorResponse(422, 'invalid_image'));
  await pressButtons(user, 'Add photo', 'Take a photo', 'Save');
  await screen.findByText(/We couldn’t read that photo/);
  const uploads = mockRoute('PUT /me/photo', { photoUrl: '/media/photo.webp' });
  const pickImage = jest.spyOn(services.imagePicker, 'pickImage');

  await pressButtons(user, 'Choose from gallery');

  await screen.findByText('Profile saved');
  expect(pickImage).toHaveBeenCalledWith('library');
  expect(uploads).toHaveLength(1);
});

it('restores the draft after a restart', async () => {
  const { user, services } = await renderEditProfile();
  await user.paste(screen.getByLabelText('Name'), 'K. Ravi');
  await waitForStoredText(services, 'drafts', 'K. Ravi');

  await renderScreen(EditProfileScreen, { services });

  expect(await screen.findByDisplayValue('K. Ravi')).toBeOnTheScreen();
});

it('retries a failed photo upload', async () => {
  const { user } = await renderEditProfile();
  mockRoute('PUT /me/photo', createNetworkError());
  await pressButtons(user, 'Add photo', 'Take a photo', 'Save');
  await screen.findByText('Your profile is saved, but not your photo');
  const uploads = mockRoute('PUT /me/photo', { photoUrl: '/media/photo.webp' });

  await pressButtons(user, 'Retry');

  await screen.findByText('Profile saved');
  expect(uploads).toHaveLength(1);
});
