import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import {
  createCurrentUser,
  createNetworkError,
  createPage,
  findButton,
  getCurrentRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { Routes } from '../../navigation/routes';
import { selectPreferences } from '../../store/preferencesSlice';
import { CONTACT_URL } from '../../utils/links';
import { SettingsScreen } from './SettingsScreen';

it.each([
  [/Your profile and stats/, Routes.PLAYER_PROFILE],
  ['Edit profile', Routes.EDIT_PROFILE],
  [/Blocked people/, Routes.BLOCKED_USERS],
  [/Terms and privacy/, Routes.ABOUT],
  [/Delete account/, Routes.DELETE_ACCOUNT],
])('navigates from %s to %s', async (label, expectedRouteName) => {
  const { user } = await renderScreen(SettingsScreen);

  await pressButtons(user, label);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

it('opens the contact page in the browser', async () => {
  const { user, services } = await renderScreen(SettingsScreen);

  await user.press(screen.getByRole('link', { name: /Contact us/ }));

  expect(services.links.getOpenedUrls()).toEqual([CONTACT_URL]);
});

it('does not offer moderation to a player', async () => {
  await renderScreen(SettingsScreen);

  expect(await screen.findByText('+91 98000 00012')).toBeOnTheScreen();
  expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();
});

it('shows a moderator the number of queued items', async () => {
  await renderScreen(SettingsScreen, {
    currentUser: createCurrentUser({ isModerator: true }),
    api: { 'GET /moderation/counts': { reviewCount: 2, disputeCount: 1 } },
  });

  expect(await findButton(/Moderation.*3 waiting/)).toBeOnTheScreen();
});

it('shows the number of blocked people', async () => {
  await renderScreen(SettingsScreen, {
    api: { 'GET /blocks': createPage([{ id: 'a' }, { id: 'b' }]) },
  });

  expect(await findButton(/Blocked people.*2/)).toBeOnTheScreen();
});

it('says why and until when the account is suspended', async () => {
  const suspension = { reason: 'spam', until: '2027-01-17T01:30:00Z' };

  await renderScreen(SettingsScreen, { currentUser: createCurrentUser({ suspension }) });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Sun 17 Jan.*for spam/);
});

it('leads a suspended user to the contact page for an appeal', async () => {
  const currentUser = createCurrentUser({ suspension: { reason: 'spam', until: null } });
  const { user, services } = await renderScreen(SettingsScreen, { currentUser });

  await pressButtons(user, 'Contact us to appeal');

  expect(services.links.getOpenedUrls()).toEqual([CONTACT_URL]);
});

it('requests the location permission', async () => {
  const services = createFakeServices();
  services.location.setPermissionStatus('not_asked');
  const { user } = await renderScreen(SettingsScreen, { services });
  await pressButtons(user, /Location.*Not set up/);

  await pressButtons(user, 'Allow location');

  expect(await services.location.getPermissionStatus()).toBe('granted');
});

it('offers only the system settings when the location permission is blocked', async () => {
  const services = createFakeServices();
  services.location.setPermissionStatus('blocked');
  const { user } = await renderScreen(SettingsScreen, { services });
  await pressButtons(user, /Location.*Not allowed/);

  await pressButtons(user, 'Open phone settings');

  expect(services.links.hasOpenedSettings()).toBe(true);
  expect(screen.queryByRole('button', { name: 'Allow location' })).not.toBeOnTheScreen();
});

it('disables notifications', async () => {
  const { user, store } = await renderScreen(SettingsScreen);
  await pressButtons(user, /Notifications.*On/);

  await user.press(await screen.findByRole('switch'));

  expect(selectPreferences(store.getState()).areNotificationsEnabled).toBe(false);
});

it('requests the notification permission when notifications are enabled', async () => {
  const services = createFakeServices();
  services.localNotifications.setPermissionStatus('not_asked');
  const { user } = await renderScreen(SettingsScreen, { services });
  await pressButtons(user, /Notifications.*Off/);

  await user.press(await screen.findByRole('switch'));

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

it.each([
  [/Appearance/, 'Dark', { appearance: 'dark' }],
  [/Language/, 'हिन्दी', { language: 'hi' }],
])('stores the choice of %s', async (label, optionLabel, expectedPreferences) => {
  const { user, store } = await renderScreen(SettingsScreen);
  await pressButtons(user, label);

  await user.press(await screen.findByRole('radio', { name: optionLabel }));

  expect(selectPreferences(store.getState())).toMatchObject(expectedPreferences);
});

it('shares the account export as a JSON file', async () => {
  const data = { termsVersion: '2027-01-09' };
  const { user, services } = await renderScreen(SettingsScreen, {
    api: { 'GET /me/export': data },
  });

  await pressButtons(user, /Download my data/);

  await waitFor(() =>
    expect(services.share.getShares()).toEqual([
      { type: 'json', fileName: 'tappa-data.json', data },
    ]),
  );
});

it('reports a failed export', async () => {
  const { user } = await renderScreen(SettingsScreen, {
    api: { 'GET /me/export': createNetworkError() },
  });

  await pressButtons(user, /Download my data/);

  expect(await screen.findByText(/Couldn’t reach Tappa/)).toBeOnTheScreen();
});
