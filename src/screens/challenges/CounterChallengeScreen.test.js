import { screen, waitFor } from '@testing-library/react-native';

import {
  createClubSummary,
  createErrorResponse,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import {
  createCaptainUser,
  createChallenge,
  createChallengeTerms,
} from '../../../dev/testing/challengeFactories';
import { Routes } from '../../navigation/routes';
import { CounterChallengeScreen } from './CounterChallengeScreen';

const COUNTER_ROUTE = 'POST /challenges/:challengeId/counter';

const club = createClubSummary();
const challenge = createChallenge(createChallengeTerms());
const counter = createChallenge({ fromClub: club, toClub: challenge.fromClub, overs: 15 });

function renderCounterForm() {
  return renderScreen(CounterChallengeScreen, {
    params: { challengeId: challenge.id, clubId: club.id },
    currentUser: createCaptainUser(club),
    api: { 'GET /challenges/:challengeId': challenge },
  });
}

async function sendCounterForFifteenOvers(user) {
  await user.press(await screen.findByRole('radio', { name: '15' }));
  await pressButtons(user, 'Send counter');
}

it('sends the changed term with the unchanged ones', async () => {
  const requests = mockRoute(COUNTER_ROUTE, counter);
  const { user } = await renderCounterForm();

  await sendCounterForFifteenOvers(user);

  const { ballType, ...expectedTerms } = createChallengeTerms({ overs: 15 });
  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toEqual({ ...expectedTerms, clubId: club.id, note: '' });
});

it('opens the counter after sending it', async () => {
  mockRoute(COUNTER_ROUTE, counter);
  const { user } = await renderCounterForm();

  await sendCounterForFifteenOvers(user);

  const expectedRoute = { name: Routes.CHALLENGE_DETAIL, params: { challengeId: counter.id } };
  await waitFor(() => expect(getCurrentRoute()).toEqual(expectedRoute));
});

it('offers the other day of the proposed weekend', async () => {
  await renderCounterForm();

  expect(await screen.findByRole('radio', { name: /^Sat 16.*7:00/ })).toBeOnTheScreen();
});

it('does not offer to change the ball', async () => {
  await renderCounterForm();

  expect(await screen.findByText('Your offer to Baner Blasters')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Leather' })).not.toBeOnTheScreen();
});

it('explains that a counter must change a term', async () => {
  mockRoute(COUNTER_ROUTE, createErrorResponse(422, 'terms_unchanged'));
  const { user } = await renderCounterForm();

  await pressButtons(user, 'Send counter');

  expect(await screen.findByText(/or fee to send a counter/)).toBeOnTheScreen();
});

it('keeps the form when the challenge has closed meanwhile', async () => {
  mockRoute(COUNTER_ROUTE, createErrorResponse(409, 'challenge_closed'));
  const { user } = await renderCounterForm();

  await sendCounterForFifteenOvers(user);

  expect(await screen.findByText('This challenge is no longer open.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overs')).toHaveDisplayValue('15');
});
