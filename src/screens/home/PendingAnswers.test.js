import { screen, waitFor } from '@testing-library/react-native';

import {
  createChallengeSummary,
  createClubSummary,
  createCurrentUser,
  createMatchSummary,
  createPlayerSummary,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createHomeResponse } from '../../../dev/testing/discoverFactories';
import { Routes } from '../../navigation/routes';
import { PendingAnswers } from './PendingAnswers';

const club = createClubSummary();

function renderPendingAnswers(overrides, options) {
  const home = createHomeResponse(overrides);
  return renderScreen(() => <PendingAnswers home={home} />, options);
}

it('approves a join request in one tap', async () => {
  const player = createPlayerSummary();
  const requests = mockRoute('POST /clubs/:clubId/join-requests/:playerId/approve', {});
  const { user } = await renderPendingAnswers({ joinRequests: [{ club, player }] });

  await pressButtons(user, 'Approve');

  await waitFor(() =>
    expect(requests).toMatchObject([{ params: { clubId: club.id, playerId: player.id } }]),
  );
});

it('accepts an invite in one tap', async () => {
  const requests = mockRoute('POST /clubs/:clubId/invite/accept', {});
  const { user } = await renderPendingAnswers({ invites: [{ club }] });

  await pressButtons(user, 'Accept');

  await waitFor(() => expect(requests).toMatchObject([{ params: { clubId: club.id } }]));
});

it('opens a counter', async () => {
  const counter = createChallengeSummary({ parentChallengeId: createChallengeSummary().id });
  const { user } = await renderPendingAnswers({ receivedChallenges: [counter] });

  await user.press(screen.getByText('Baner Blasters sent a counter'));

  expect(getCurrentRoute()).toEqual({
    name: Routes.CHALLENGE_DETAIL,
    params: { challengeId: counter.id },
  });
});

it.each([
  ['submit_result', 'Submit the result', Routes.SUBMIT_RESULT],
  ['confirm_result', 'Confirm the result', Routes.SUBMIT_RESULT],
  ['review_dispute', 'The results differ', Routes.MATCH_DETAIL],
  ['answer_no_show_claim', 'They say you didn’t turn up', Routes.MATCH_DETAIL],
  ['answer_call_off', 'They want to call it off', Routes.MATCH_DETAIL],
  ['answer_reschedule', 'They want to change the plan', Routes.MATCH_DETAIL],
])('opens the screen that completes the task %s', async (kind, title, expectedRouteName) => {
  const match = createMatchSummary({ homeClub: club });
  const { user } = await renderPendingAnswers({ matchTasks: [{ kind, match, clubId: club.id }] });

  await user.press(screen.getByText(title));

  expect(getCurrentRoute()).toEqual({ name: expectedRouteName, params: { matchId: match.id } });
});

it.each([
  ['receivedChallenges', createChallengeSummary({ toClub: club })],
  [
    'matchTasks',
    { kind: 'submit_result', match: createMatchSummary({ homeClub: club }), clubId: club.id },
  ],
  ['joinRequests', { club, player: createPlayerSummary() }],
])('names the club in %s for a captain of two', async (listName, item) => {
  const clubs = [
    { club, role: 'owner' },
    { club: createClubSummary({ name: 'Deccan CC' }), role: 'captain' },
  ];

  await renderPendingAnswers({ [listName]: [item] }, { currentUser: createCurrentUser({ clubs }) });

  expect(screen.getByText(/Riverside XI/)).toBeOnTheScreen();
});

describe('with five items', () => {
  const receivedChallenges = Array.from({ length: 5 }, () => createChallengeSummary());

  it('shows the first three', async () => {
    await renderPendingAnswers({ receivedChallenges });

    expect(screen.getAllByText('Baner Blasters challenged you')).toHaveLength(3);
  });

  it('shows all on request', async () => {
    const { user } = await renderPendingAnswers({ receivedChallenges });

    await pressButtons(user, 'Show all 5');

    expect(screen.getAllByText('Baner Blasters challenged you')).toHaveLength(5);
  });
});
