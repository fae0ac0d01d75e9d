import { screen, waitFor } from '@testing-library/react-native';

import {
  createCurrentUser,
  createNetworkError,
  createPage,
  createPlayerSummary,
  delayForever,
  mockRoute,
  pressButtons,
  waitForStoredText,
} from '../../../dev/testing';
import { createClub, createOwnedClub } from '../../../dev/testing/clubFactories';
import { renderClubScreen } from '../../../dev/testing/renderClubScreen';
import { InvitePlayersScreen } from './InvitePlayersScreen';

const player = createPlayerSummary({ displayName: 'Arjun Kale' });

function createOwner(club) {
  return createCurrentUser({ clubs: [{ club, role: 'owner' }] });
}

function renderInvitePlayers(club, nearbyPlayers = [player]) {
  return renderClubScreen(InvitePlayersScreen, club, {
    currentUser: createOwner(club),
    api: { 'GET /discover/players': createPage(nearbyPlayers) },
  });
}

it('searches by name within 50 km of the club', async () => {
  const { user } = await renderInvitePlayers(createOwnedClub({ lat: 18.15, lng: 74.55 }));
  await screen.findByText('Arjun Kale');
  const requests = mockRoute('GET /discover/players', createPage([]));

  await user.paste(screen.getByRole('searchbox'), 'Tejas');

  expect(await screen.findByText('Nobody by that name nearby')).toBeOnTheScreen();
  expect(requests[0].query).toEqual({
    q: 'Tejas',
    lat: '18.15',
    lng: '74.55',
    radiusKm: '50',
    limit: '40',
  });
});

it('requests the players before the club has loaded', async () => {
  const club = createOwnedClub();
  const requests = mockRoute('GET /discover/players', createPage([player]));

  await renderClubScreen(InvitePlayersScreen, club, {
    currentUser: createOwner(club),
    api: { 'GET /clubs/:clubId': delayForever },
  });

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('invites a nearby player', async () => {
  mockRoute(`PUT /clubs/:clubId/invites/${player.id}`, { status: 'invited' });
  const { user } = await renderInvitePlayers(createOwnedClub());

  await pressButtons(user, 'Invite');

  expect(await screen.findByText('Invite sent to Arjun Kale')).toBeOnTheScreen();
});

it('approves a nearby player who has asked to join', async () => {
  mockRoute(`PUT /clubs/:clubId/invites/${player.id}`, { status: 'active' });
  const { user } = await renderInvitePlayers(
    createOwnedClub({ management: { requestingPlayers: [player] } }),
  );

  await pressButtons(user, 'Approve');

  expect(await screen.findByText('Arjun Kale is in the squad')).toBeOnTheScreen();
});

it('says that a nearby player has asked to join', async () => {
  await renderInvitePlayers(createOwnedClub({ management: { requestingPlayers: [player] } }));

  expect(await screen.findByText(/Asked to join/)).toBeOnTheScreen();
});

it('offers no second invite to an invited player', async () => {
  await renderInvitePlayers(createOwnedClub({ management: { invitedPlayers: [player] } }));

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite' })).not.toBeOnTheScreen();
});

it('leaves the club’s members out of the nearby players', async () => {
  const club = createOwnedClub();
  const member = club.members[0].player;

  await renderInvitePlayers(club, [member, player]);

  expect(await screen.findByText('Arjun Kale')).toBeOnTheScreen();
  expect(screen.queryByText(member.displayName)).not.toBeOnTheScreen();
});

it('says that a player found by name is in the squad', async () => {
  const club = createOwnedClub();
  const member = club.members[0].player;
  const { user } = await renderInvitePlayers(club, [member]);

  await user.paste(await screen.findByRole('searchbox'), member.displayName);

  expect(await screen.findByText('In squad')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite' })).not.toBeOnTheScreen();
});

it('shows the new code after resetting the link', async () => {
  const requests = mockRoute('DELETE /clubs/:clubId/invite-link', null);
  const { user } = await renderInvitePlayers(createOwnedClub());
  await pressButtons(user, 'Reset link');
  mockRoute('GET /clubs/:clubId', createOwnedClub({ management: { inviteCode: 'W3RT9HNB' } }));

  await pressButtons(user, 'Reset');

  expect(await screen.findByText('W3RT 9HNB')).toBeOnTheScreen();
  expect(requests[0].query).toEqual({ code: 'K7MPQ4XD' });
});

it.each([
  ['a player', createClub(), /^Only a captain/],
  ['a hidden club’s captain', createOwnedClub({ allowedActions: [] }), /is hidden/],
])('explains why %s cannot invite', async (_, club, expectedMessage) => {
  await renderInvitePlayers(club);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('does not show the stored players of another club’s area', async () => {
  const { services } = await renderInvitePlayers(createOwnedClub());
  await waitForStoredText(services, 'offlineCache', 'Arjun Kale');
  const otherClub = createOwnedClub({ lat: 26.93, lng: 81.19 });

  await renderClubScreen(InvitePlayersScreen, otherClub, {
    currentUser: createOwner(otherClub),
    services,
    api: { 'GET /discover/players': createNetworkError() },
  });

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  expect(screen.queryByText('Arjun Kale')).not.toBeOnTheScreen();
});
