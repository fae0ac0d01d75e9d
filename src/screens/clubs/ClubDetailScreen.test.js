import { act, screen, within } from '@testing-library/react-native';

import {
  createErrorResponse,
  createMatchSummary,
  createPlayerSummary,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
} from '../../../dev/testing';
import { createClub, createOwnedClub } from '../../../dev/testing/clubFactories';
import { renderClubScreen } from '../../../dev/testing/renderClubScreen';
import { Routes } from '../../navigation/routes';
import { CONTACT_URL } from '../../utils/links';
import { ClubDetailScreen } from './ClubDetailScreen';

const renderClubDetail = (club, options) => renderClubScreen(ClubDetailScreen, club, options);

it('shows the record', async () => {
  await renderClubDetail(createClub({ wins: 20, losses: 9, draws: 2 }));

  expect((await screen.findByText('Won')).parent).toHaveTextContent('20Won');
  expect(screen.getByText('Lost').parent).toHaveTextContent('9Lost');
  expect(screen.getByText('Drawn').parent).toHaveTextContent('2Drawn');
});

it('shows the locality with its distance', async () => {
  await renderClubDetail(createClub({ locality: 'Baner, Pune', lat: 18.559, lng: 73.7868 }));

  expect(await screen.findByText('Baner, Pune · 6.2 km')).toBeOnTheScreen();
});

it('shows the trust score with its breakdown', async () => {
  await renderClubDetail(createClub());

  expect(await screen.findByText('88')).toBeOnTheScreen();
  expect(screen.getByText('26/30')).toBeOnTheScreen();
  expect(screen.getByText('Earned against 9 different opponents · 1 no-show')).toBeOnTheScreen();
});

it('shows "New" instead of the score of a new club', async () => {
  await renderClubDetail(
    createClub({ isNew: true, trustBreakdown: null, matchesUntilEstablished: 2 }),
  );

  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(screen.getByText('2 more matches to get a trust score')).toBeOnTheScreen();
  expect(screen.queryByText('88')).not.toBeOnTheScreen();
});

it('labels the owner as owner and captain', async () => {
  await renderClubDetail(createClub());

  expect(await screen.findByText('Owner · Captain')).toBeOnTheScreen();
});

it.each([
  [['wicketkeeper'], 'Needs a keeper'],
  [['batter', 'bowler'], 'Needs: Batter, Bowler'],
])('names the recruiting roles %j', async (recruitingRoles, expectedBadge) => {
  await renderClubDetail(createClub({ recruiting: true, recruitingRoles }));

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});

it('opens a recent match', async () => {
  const club = createClub();
  const match = createMatchSummary({ awayClub: club, status: 'abandoned' });
  const { user } = await renderClubDetail({ ...club, recentMatches: [match] });

  await user.press(await screen.findByText('vs Riverside XI'));

  expect(getCurrentRoute()).toEqual({ name: Routes.MATCH_DETAIL, params: { matchId: match.id } });
});

it('offers to withdraw after a request to join', async () => {
  const club = createClub();
  const { user } = await renderClubDetail(club);
  const requestButton = await findButton('Request to join');
  mockRoute('PUT /clubs/:clubId/join-request', { status: 'requested' });
  mockRoute('GET /clubs/:clubId', {
    ...club,
    viewerStatus: 'requested',
    allowedActions: ['withdraw_request'],
  });

  await user.press(requestButton);

  expect(await findButton('Withdraw request')).toBeOnTheScreen();
  expect(screen.getByText('You asked to join')).toBeOnTheScreen();
});

it.each([
  [
    'Withdraw request',
    'withdraw_request',
    'DELETE /clubs/:clubId/join-request',
    'Request withdrawn',
  ],
  [
    'Accept invite',
    'answer_invite',
    'POST /clubs/:clubId/invite/accept',
    'You joined Kothrud Kings',
  ],
  ['Decline invite', 'answer_invite', 'POST /clubs/:clubId/invite/decline', 'Invite declined'],
])('runs "%s" with one press', async (label, action, route, expectedMessage) => {
  mockRoute(route, null);
  const { user } = await renderClubDetail(createClub({ allowedActions: [action] }));

  await pressButtons(user, label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('tells a visitor that the squad is full', async () => {
  await renderClubDetail(createClub({ maxMemberCount: 1 }));

  expect(await screen.findByText('This squad is full')).toBeOnTheScreen();
});

it('explains a full squad to a player who accepts an invite', async () => {
  mockRoute('POST /clubs/:clubId/invite/accept', createErrorResponse(409, 'club_full'));
  const { user } = await renderClubDetail(
    createClub({ viewerStatus: 'invited', allowedActions: ['answer_invite'] }),
  );

  await pressButtons(user, 'Accept invite');

  expect(await screen.findByText(/The squad is full/)).toBeOnTheScreen();
});

it('opens a challenge directed at the club', async () => {
  const club = createClub({ allowedActions: ['challenge'] });
  const { user } = await renderClubDetail(club);

  await pressButtons(user, 'Challenge');

  expect(getCurrentRoute()).toMatchObject({
    name: Routes.POST_CHALLENGE,
    params: { toClub: { id: club.id, name: club.name } },
  });
});

it('disables Challenge while offline', async () => {
  const { services } = await renderClubDetail(createClub({ allowedActions: ['challenge'] }));
  const challengeButton = await findButton('Challenge');

  await act(() => services.connectivity.setOnline(false));

  expect(challengeButton).toBeDisabled();
});

it('shares the record followed by the public link', async () => {
  const club = createClub();
  const { user, services } = await renderClubDetail(club);

  await pressButtons(user, 'Share');

  const [{ message }] = services.share.getShares();
  expect(message).toContain('Kothrud Kings play cricket in Kothrud, Pune. Played 31, won 20');
  expect(message).toMatch(new RegExp(`/c/${club.id}$`));
});

it('opens the report form for the club', async () => {
  const club = createClub();
  const { user } = await renderClubDetail(club);
  await pressButtons(user, 'More options');

  await pressButtons(user, 'Report');

  expect(getCurrentRoute()).toEqual({
    name: Routes.REPORT,
    params: { targetType: 'club', targetId: club.id, targetName: club.name },
  });
});

it.each([
  ['Leave club', 'player', 'leave', 'DELETE /clubs/:clubId/membership', 'You left Kothrud Kings'],
  ['Archive club', 'owner', 'archive', 'POST /clubs/:clubId/archive', 'Club archived'],
])('runs "%s" after confirmation', async (label, viewerRole, action, route, expectedMessage) => {
  mockRoute(route, null);
  const { user } = await renderClubDetail(createClub({ viewerRole, allowedActions: [action] }));
  await pressButtons(user, 'More options', label);

  await user.press(within(await screen.findByTestId('modal-surface')).getByText(label));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('tells an owner to transfer the club before leaving', async () => {
  const { user } = await renderClubDetail(createOwnedClub());

  await pressButtons(user, 'More options');

  expect(await findButton('Leave club')).toBeDisabled();
  expect(screen.getByText('First make another member the owner.')).toBeOnTheScreen();
});

it('shows a captain the number of join requests', async () => {
  await renderClubDetail(
    createOwnedClub({ management: { requestingPlayers: [createPlayerSummary()] } }),
  );

  expect(await screen.findByText('1 player wants to join')).toBeOnTheScreen();
});

it('shows a captain why the club is hidden', async () => {
  await renderClubDetail(createOwnedClub({ management: { hiddenReason: 'spam' } }));

  expect(await screen.findByText(/reported as spam/)).toBeOnTheScreen();
});

it('lets the captain of a hidden club appeal', async () => {
  const club = createOwnedClub({ management: { hiddenReason: 'spam' } });
  const { user, services } = await renderClubDetail(club);

  await pressButtons(user, 'Contact us to appeal');

  expect(services.links.getOpenedUrls()).toEqual([CONTACT_URL]);
});

it('marks an archived club', async () => {
  await renderClubDetail(createClub({ isArchived: true, members: [], allowedActions: ['report'] }));

  expect(await screen.findByText('This club is archived')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request to join' })).not.toBeOnTheScreen();
});

it('says that a missing club is not available', async () => {
  await renderClubDetail(createClub(), {
    api: { 'GET /clubs/:clubId': createErrorResponse(404, 'not_found') },
  });

  expect(await screen.findByText('This club isn’t available')).toBeOnTheScreen();
});
