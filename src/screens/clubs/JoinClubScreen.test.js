import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createClub } from '../../../dev/testing/clubFactories';
import { Routes } from '../../navigation/routes';
import { JoinClubScreen } from './JoinClubScreen';

const openInviteLink = () => renderScreen(JoinClubScreen, { params: { code: 'K7MPQ4XD' } });

function mockUnknownCode() {
  const code = 'invite_code_not_found';
  mockRoute('GET /invite-link', createErrorResponse(404, code, { fieldErrors: { code } }));
}

it('asks to join with one press after opening a link', async () => {
  const club = createClub();
  mockRoute('GET /invite-link', club);
  mockRoute(`PUT /clubs/${club.id}/join-request`, { status: 'requested' });
  const { user } = await openInviteLink();

  await pressButtons(user, 'Request to join');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

it('shows a pending request instead of the invitation', async () => {
  mockRoute('GET /invite-link', createClub({ viewerStatus: 'requested', allowedActions: [] }));

  await openInviteLink();

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

it('takes a member from the link to the club', async () => {
  const club = createClub({ viewerStatus: 'active', viewerRole: 'player', allowedActions: [] });
  mockRoute('GET /invite-link', club);
  const { user } = await openInviteLink();

  await pressButtons(user, 'View club');

  expect(getCurrentRoute()).toEqual({ name: Routes.CLUB_DETAIL, params: { clubId: club.id } });
});

it('offers to type a code when the link was reset', async () => {
  mockUnknownCode();
  const { user } = await openInviteLink();

  await pressButtons(user, 'Enter a code');

  expect(await screen.findByLabelText('Code or link')).toBeOnTheScreen();
});

it('shows the club of a typed code', async () => {
  const requests = mockRoute('GET /invite-link', createClub());
  const { user } = await renderScreen(JoinClubScreen);
  await user.paste(screen.getByLabelText('Code or link'), 'k7mp q4xd');

  await pressButtons(user, 'Find club');

  expect(await screen.findByText('Kothrud Kings')).toBeOnTheScreen();
  expect(requests[0].query).toEqual({ code: 'k7mp q4xd' });
});

it('keeps an unknown code and shows an error', async () => {
  mockUnknownCode();
  const { user } = await renderScreen(JoinClubScreen);
  await user.paste(screen.getByLabelText('Code or link'), 'AAAA');

  await pressButtons(user, 'Find club');

  expect(await screen.findByText(/No club has this code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code or link')).toHaveDisplayValue('AAAA');
});
