import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
} from '../../../../dev/testing';
import {
  createMatch,
  createNoShowClaim,
  createOwnSide,
  createProposal,
  OWN_CLUB,
} from '../../../../dev/testing/matchFactories';
import { mockMatchWrite, renderMatchScreen } from '../../../../dev/testing/renderMatchScreen';
import { Routes } from '../../../navigation/routes';
import { MatchDetailScreen } from '../MatchDetailScreen';

const match = createMatch({ allowedActions: ['cancel', 'propose_call_off', 'propose_reschedule'] });
const FREE_CANCELLATION_END_MS = Date.parse(match.freeCancellationEndsAt);

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(FREE_CANCELLATION_END_MS - 1);
});

afterEach(() => {
  Date.now.mockRestore();
});

it('omits the actions that the server does not allow', async () => {
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, 'More options');

  expect(await findButton('Call off')).toBeOnTheScreen();
  expect(screen.queryByText('Opponent did not turn up')).not.toBeOnTheScreen();
});

it('states that cancelling more than 24 hours ahead has no penalty', async () => {
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, 'More options', 'Cancel match');

  expect(
    await screen.findByText(/^There is no penalty if you cancel before Sat 16 Jan/),
  ).toBeOnTheScreen();
});

it('states the penalty before cancelling exactly 24 hours ahead', async () => {
  Date.now.mockReturnValue(FREE_CANCELLATION_END_MS);
  const requests = mockMatchWrite(match, 'POST /cancel');
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, 'More options', 'Cancel match');

  expect(await screen.findByText(/^This counts as a no-show/)).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

it('offers to tell the other captain after cancelling', async () => {
  mockMatchWrite(match, 'POST /cancel', {
    status: 'cancelled',
    endReason: 'early_cancellation',
    cancelledByClubId: OWN_CLUB.id,
  });
  const { user, services } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(
    user,
    'More options',
    'Cancel match',
    'Yes, cancel it',
    'Message their captain',
  );

  expect(services.share.getShares()[0].message).toContain(
    'we’ve had to cancel Riverside XI vs Kothrud Kings',
  );
});

it('explains a refused action', async () => {
  mockRoute(
    'POST /matches/:matchId/clubs/:clubId/cancel',
    createErrorResponse(409, 'match_action_unavailable'),
  );
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, 'More options', 'Cancel match', 'Yes, cancel it');

  expect(await screen.findByText(/The match has changed/)).toBeOnTheScreen();
});

it('proposes a call-off', async () => {
  mockMatchWrite(match, 'POST /proposals/call-off', {
    ownSide: createOwnSide({ proposal: createProposal(OWN_CLUB) }),
  });
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, 'More options', 'Call off', 'Send request');

  expect(
    await screen.findByText('Your club asked Kothrud Kings to call off the match'),
  ).toBeOnTheScreen();
});

it('claims a no-show', async () => {
  const startedMatch = createMatch({ allowedActions: ['claim_no_show'] });
  mockMatchWrite(startedMatch, 'POST /no-show/claim', {
    ownSide: createOwnSide({ noShowClaim: createNoShowClaim(OWN_CLUB) }),
  });
  const { user } = await renderMatchScreen(MatchDetailScreen, startedMatch);

  await pressButtons(user, 'More options', 'Opponent did not turn up', 'Claim no-show');

  expect(
    await screen.findByText('Riverside XI say Kothrud Kings didn’t turn up'),
  ).toBeOnTheScreen();
});

it('opens Reschedule', async () => {
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, 'More options', 'Reschedule');

  expect(getCurrentRoute()).toEqual({
    name: Routes.RESCHEDULE_MATCH,
    params: { matchId: match.id },
  });
});
