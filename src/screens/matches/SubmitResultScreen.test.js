import { act, screen } from '@testing-library/react-native';

import {
  createNetworkError,
  delayForever,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
} from '../../../dev/testing';
import {
  createCompletedMatch,
  createMatch,
  createMatchAwaitingResult,
  createNoShowClaim,
  createOwnSide,
  createResult,
  createSquadPlayer,
  createSubmission,
  OPPONENT,
  OWN_CLUB,
} from '../../../dev/testing/matchFactories';
import { renderMatchScreen } from '../../../dev/testing/renderMatchScreen';
import { Routes } from '../../navigation/routes';
import { api } from '../../services/api';
import { MatchDetailScreen } from './MatchDetailScreen';
import { SubmitResultScreen } from './SubmitResultScreen';

const SUBMIT_ROUTE = `PUT /matches/:matchId/submissions/${OWN_CLUB.id}`;

const availablePlayer = createSquadPlayer('Faizan Shaikh', { available: true });
const unansweredPlayer = createSquadPlayer('Nikhil Pawar');
const match = createMatchAwaitingResult();

function buildMatch(ownSideOverrides) {
  const squad = [availablePlayer, unansweredPlayer];
  return { ...match, ownSide: createOwnSide({ squad, ...ownSideOverrides }) };
}

async function renderResultForm(ownSideOverrides) {
  const requests = mockRoute(SUBMIT_ROUTE, match);
  return {
    requests,
    ...(await renderMatchScreen(SubmitResultScreen, buildMatch(ownSideOverrides))),
  };
}

async function fillForm(
  user,
  { homeRuns = '158', homeWickets = '8', winner = 'Riverside XI' } = {},
) {
  await user.paste(await screen.findByLabelText('Riverside XI runs'), homeRuns);
  await user.paste(screen.getByLabelText('Riverside XI wickets'), homeWickets);
  await user.paste(screen.getByLabelText('Kothrud Kings runs'), '153');
  await user.paste(screen.getByLabelText('Kothrud Kings wickets'), '10');
  await user.press(screen.getByRole('radio', { name: winner }));
  await user.press(screen.getByRole('radio', { name: '4 stars' }));
}

async function submitForm(user, ...buttonNames) {
  await pressButtons(user, ...buttonNames);
  await screen.findByText('Result sent');
}

async function receiveOpponentSubmission(store) {
  mockRoute('GET /matches/:matchId', buildMatch({ submissions: [createSubmission(OPPONENT)] }));
  await act(() => store.dispatch(api.util.invalidateTags(['matches'])));
}

describe('first captain', () => {
  it('sends the result, the attendance and the rating', async () => {
    const { user, requests } = await renderResultForm();
    await fillForm(user);

    await submitForm(user, 'Submit result');

    expect(requests[0].body).toEqual({
      ...createResult(),
      attendedUserIds: [availablePlayer.player.id, unansweredPlayer.player.id],
      opponentSportsmanship: 4,
    });
  });

  it('opens the match after sending', async () => {
    const { user } = await renderResultForm();
    await fillForm(user);

    await submitForm(user, 'Submit result');

    expect(getCurrentRoute()).toEqual({ name: Routes.MATCH_DETAIL, params: { matchId: match.id } });
  });

  it('sends a draw as winnerClubId=null', async () => {
    const { user, requests } = await renderResultForm();
    await fillForm(user, { homeRuns: '153', winner: 'Draw' });

    await submitForm(user, 'Submit result');

    expect(requests[0].body.winnerClubId).toBeNull();
  });

  it.each([
    [{ homeRuns: '1000' }, 'Runs must be 0–999.'],
    [{ homeWickets: '11' }, 'Wickets must be 0–10.'],
  ])('rejects %j', async (values, expectedError) => {
    const { user, requests } = await renderResultForm();
    await fillForm(user, values);

    await pressButtons(user, 'Submit result');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });

  it('requires a winner and a rating', async () => {
    const { user } = await renderResultForm();

    await pressButtons(user, 'Submit result');

    expect(await screen.findByText('Choose the winner, or Draw for a tie.')).toBeOnTheScreen();
    expect(screen.getByText('Rate their sportsmanship from 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('sends a winner with fewer runs once that is confirmed', async () => {
    const { user, requests } = await renderResultForm();
    await fillForm(user, { winner: 'Kothrud Kings' });

    await submitForm(user, 'Submit result', 'Yes, that’s right');

    expect(requests[0].body.winnerClubId).toBe(OPPONENT.id);
  });

  it('asks about an empty attendance after the winner is confirmed', async () => {
    const { user } = await renderResultForm({ squad: [] });
    await fillForm(user, { winner: 'Kothrud Kings' });

    await pressButtons(user, 'Submit result', 'Yes, that’s right');

    expect(await findButton('Send anyway')).toBeOnTheScreen();
  });

  it('sends nothing when a winner with equal runs is not confirmed', async () => {
    const { user, requests } = await renderResultForm();
    await fillForm(user, { homeRuns: '153' });

    await pressButtons(user, 'Submit result', 'Check again');

    expect(await screen.findByRole('button', { name: 'Submit result', busy: false })).toBeEnabled();
    expect(requests).toHaveLength(0);
  });

  it('keeps the scores after a failed save', async () => {
    const { user } = await renderResultForm();
    mockRoute(SUBMIT_ROUTE, createNetworkError());
    await fillForm(user);

    await pressButtons(user, 'Submit result');

    expect(await findButton('Retry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Riverside XI runs')).toHaveDisplayValue('158');
  });

  it('learns that the result was saved although the response was lost', async () => {
    const { user } = await renderResultForm();
    await fillForm(user);
    mockRoute(SUBMIT_ROUTE, createNetworkError());
    mockRoute('GET /matches/:matchId', buildMatch({ submissions: [createSubmission(OWN_CLUB)] }));

    await pressButtons(user, 'Submit result');

    expect(await screen.findByText(/^Your club’s result has been sent/)).toBeOnTheScreen();
  });
});

describe('second captain', () => {
  const submissions = [createSubmission(OPPONENT)];

  it('confirms the first result and rates the opponent in two taps', async () => {
    const { user, requests } = await renderResultForm({ submissions });

    await user.press(await screen.findByRole('radio', { name: '5 stars' }));
    await submitForm(user, 'Confirm result');

    expect(requests[0].body).toMatchObject({ ...createResult(), opponentSportsmanship: 5 });
  });

  it('edits who played', async () => {
    const { user, requests } = await renderResultForm({ submissions });
    await user.press(await screen.findByRole('radio', { name: '5 stars' }));

    await pressButtons(user, 'Who played for you?');
    await user.press(await screen.findByRole('checkbox', { name: /Faizan Shaikh/ }));
    await submitForm(user, 'Done', 'Confirm result');

    expect(requests[0].body.attendedUserIds).toEqual([unansweredPlayer.player.id]);
  });

  it('sends an empty attendance once that is confirmed', async () => {
    const { user, requests } = await renderResultForm({ submissions });
    await user.press(await screen.findByRole('radio', { name: '5 stars' }));
    await pressButtons(user, 'Who played for you?', 'Clear all', 'Done');

    await submitForm(user, 'Confirm result', 'Send anyway');

    expect(requests[0].body.attendedUserIds).toEqual([]);
  });

  it('goes straight to the completed match while its refetch is pending', async () => {
    mockRoute(SUBMIT_ROUTE, createCompletedMatch({ id: match.id }));
    const { user } = await renderMatchScreen(SubmitResultScreen, buildMatch({ submissions }), {
      screens: { [Routes.MATCH_DETAIL]: MatchDetailScreen },
    });
    await user.press(await screen.findByRole('radio', { name: '5 stars' }));
    mockRoute('GET /matches/:matchId', delayForever);

    await submitForm(user, 'Confirm result');

    expect(await screen.findByText('Confirmed by both captains')).toBeOnTheScreen();
    expect(screen.queryByText('View match', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('is warned that a different result starts a dispute', async () => {
    const { user } = await renderResultForm({ submissions });

    await pressButtons(user, 'Not right? Change it');
    await user.press(screen.getByRole('radio', { name: 'Draw' }));

    expect(
      await screen.findByText(/They sent 158\/8 vs 153\/10 · Riverside XI won/),
    ).toBeOnTheScreen();
  });

  it('sees a result that arrives while the form is empty', async () => {
    const { store } = await renderResultForm();
    await screen.findByLabelText('Riverside XI runs');

    await receiveOpponentSubmission(store);

    expect(await screen.findByText('Sent by Kothrud Kings')).toBeOnTheScreen();
  });

  it('keeps typed scores when a result arrives', async () => {
    const { user, store } = await renderResultForm();
    await fillForm(user, { homeRuns: '160' });

    await receiveOpponentSubmission(store);

    expect(await screen.findByText('Different from their result')).toBeOnTheScreen();
    expect(screen.getByLabelText('Riverside XI runs')).toHaveDisplayValue('160');
  });
});

it('says when the attendance includes unanswered players', async () => {
  await renderResultForm();

  expect(await screen.findByText('Includes players who didn’t answer.')).toBeOnTheScreen();
});

it.each([
  [/withdraws your no-show claim/, OWN_CLUB],
  [/They say your team didn’t turn up/, OPPONENT],
])('warns that a result %s', async (expectedWarning, claimant) => {
  await renderResultForm({ noShowClaim: createNoShowClaim(claimant) });

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});

it('corrects a result to the opponent’s, keeping the saved attendance and rating', async () => {
  const { user, requests } = await renderResultForm({
    squad: [availablePlayer, { ...unansweredPlayer, attended: true }],
    submissions: [createSubmission(OWN_CLUB), createSubmission(OPPONENT, { homeRuns: 155 })],
    ownRating: 3,
  });

  await submitForm(user, 'Use theirs', 'Confirm result');

  expect(requests[0].body).toEqual({
    ...createResult({ homeRuns: 155 }),
    attendedUserIds: [unansweredPlayer.player.id],
    opponentSportsmanship: 3,
  });
});

it.each([
  ['Riverside XI won', createCompletedMatch()],
  ['This match is settled', createMatch({ status: 'abandoned', endReason: 'called_off' })],
  ['Too early for the result', createMatch()],
  ['Results are for captains', createMatchAwaitingResult({ ownSide: null, allowedActions: [] })],
])('replaces the form with "%s"', async (expectedTitle, unavailableMatch) => {
  await renderMatchScreen(SubmitResultScreen, unavailableMatch);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
