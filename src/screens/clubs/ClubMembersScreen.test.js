import { screen, within } from '@testing-library/react-native';

import { createPlayerSummary, findButton, mockRoute, pressButtons } from '../../../dev/testing';
import { createClub, createClubMember, createOwnedClub } from '../../../dev/testing/clubFactories';
import { renderClubScreen } from '../../../dev/testing/renderClubScreen';
import { ClubMembersScreen } from './ClubMembersScreen';

const player = createPlayerSummary({ displayName: 'Arjun Kale' });

const renderMembers = club => renderClubScreen(ClubMembersScreen, club);

it('shows an outsider the squad without any management control', async () => {
  await renderMembers(createClub());

  expect(await screen.findByText('Sagar Patil')).toBeOnTheScreen();
  expect(screen.getByText('1 of 30')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Invite|Manage|Share/ })).not.toBeOnTheScreen();
});

it.each([
  ['Approve', 'approve', 'Arjun Kale is in the squad'],
  ['Decline', 'decline', 'Request declined'],
])('answers a join request with "%s"', async (label, path, expectedMessage) => {
  mockRoute(`POST /clubs/:clubId/join-requests/${player.id}/${path}`, null);
  const { user } = await renderMembers(
    createOwnedClub({ management: { requestingPlayers: [player] } }),
  );

  await pressButtons(user, label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('says how many requests did not fit after approving all', async () => {
  const otherPlayer = createPlayerSummary();
  const requests = mockRoute('POST /clubs/:clubId/join-requests/approve', {
    approvedCount: 1,
    pendingCount: 1,
  });
  const { user } = await renderMembers(
    createOwnedClub({ management: { requestingPlayers: [player, otherPlayer] } }),
  );

  await pressButtons(user, 'Approve all');

  expect(await screen.findByText(/1 request is still waiting/)).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ playerIds: [player.id, otherPlayer.id] });
});

it('disables approval when the squad is full', async () => {
  await renderMembers(
    createOwnedClub({ maxMemberCount: 1, management: { requestingPlayers: [player] } }),
  );

  expect(await findButton('Approve')).toBeDisabled();
  expect(screen.getByText(/Your squad is full/)).toBeOnTheScreen();
});

it('does not suggest the invite link when the squad is full', async () => {
  const members = [createClubMember(), createClubMember()];

  await renderMembers(createOwnedClub({ members, maxMemberCount: 2 }));

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('Bring your whole team')).not.toBeOnTheScreen();
});

it('shares the invite code followed by the invite link', async () => {
  const { user, services } = await renderMembers(createOwnedClub());

  await pressButtons(user, 'Share link');

  const [{ message }] = services.share.getShares();
  expect(message).toMatch(/^Join Kothrud Kings.*K7MP Q4XD.*\/join\/K7MPQ4XD$/s);
});

it.each([
  ['Make captain', 'promote', 'PUT /clubs/:clubId/captains/:playerId', 'is now a captain'],
  [
    'Remove as captain',
    'demote',
    'DELETE /clubs/:clubId/captains/:playerId',
    'is no longer a captain',
  ],
  ['Make owner', 'transfer_ownership', 'PUT /clubs/:clubId/owner', 'now owns the club'],
  ['Remove from club', 'remove', 'DELETE /clubs/:clubId/members/:playerId', 'was removed'],
])('runs "%s" after confirmation', async (label, action, route, expectedOutcome) => {
  mockRoute(route, null);
  const member = createClubMember({ allowedActions: [action] });
  const { user } = await renderMembers(createOwnedClub({ members: [member] }));
  await pressButtons(user, 'Manage Nikhil Pawar', label);

  await user.press(within(await screen.findByTestId('modal-surface')).getByText(label));

  expect(await screen.findByText(`Nikhil Pawar ${expectedOutcome}`)).toBeOnTheScreen();
});

it('offers to remove a blocked member without naming them', async () => {
  const member = createClubMember({
    player: { id: player.id, visibility: 'anonymous' },
    allowedActions: ['remove'],
  });
  const { user } = await renderMembers(createOwnedClub({ members: [member] }));

  await pressButtons(user, 'Manage Hidden player');

  expect(await findButton('Remove from club')).toBeEnabled();
});

it('withdraws an invite', async () => {
  mockRoute(`DELETE /clubs/:clubId/invites/${player.id}`, null);
  const { user } = await renderMembers(
    createOwnedClub({ management: { invitedPlayers: [player] } }),
  );

  await pressButtons(user, 'Withdraw');

  expect(await screen.findByText('Invite withdrawn')).toBeOnTheScreen();
});
