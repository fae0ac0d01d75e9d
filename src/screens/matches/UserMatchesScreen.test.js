import { screen } from '@testing-library/react-native';

import {
  createPage,
  findButton,
  getCurrentRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import {
  createCompletedMatch,
  createMatch,
  OPPONENT,
  OWN_CLUB,
} from '../../../dev/testing/matchFactories';
import { Routes } from '../../navigation/routes';
import { UserMatchesScreen } from './UserMatchesScreen';

function createUserMatch(match) {
  return {
    match,
    clubId: OWN_CLUB.id,
    isCaptain: false,
    available: true,
    canAnswerAvailability: false,
  };
}

function renderUserMatches(matchesByPeriod, params) {
  return renderScreen(UserMatchesScreen, {
    params,
    api: {
      'GET /me/matches': ({ query }) =>
        createPage(matchesByPeriod[query.period].map(createUserMatch)),
    },
  });
}

it('shows the user’s answer beside an upcoming match', async () => {
  await renderUserMatches({ upcoming: [createMatch()] });

  expect(await findButton(/Kothrud Kings/)).toHaveTextContent(/Playing/);
});

it('asks for an answer beside an unanswered match', async () => {
  const userMatch = createUserMatch(createMatch());
  const page = createPage([{ ...userMatch, available: null, canAnswerAvailability: true }]);

  await renderScreen(UserMatchesScreen, { api: { 'GET /me/matches': page } });

  expect(await screen.findByText('Can you play?')).toBeOnTheScreen();
});

it('groups matches under one heading per month', async () => {
  const februaryMatch = createMatch({ startAt: '2027-02-01T05:00:00+05:30' });

  await renderUserMatches({ upcoming: [createMatch(), createMatch(), februaryMatch] });

  expect(await screen.findByText('February 2027')).toBeOnTheScreen();
  expect(screen.getAllByText('January 2027')).toHaveLength(1);
});

it('opens a match', async () => {
  const match = createMatch();
  const { user } = await renderUserMatches({ upcoming: [match] });

  await pressButtons(user, /Kothrud Kings/);

  expect(getCurrentRoute()).toEqual({ name: Routes.MATCH_DETAIL, params: { matchId: match.id } });
});

it('lists results under Past', async () => {
  const { user } = await renderUserMatches({ upcoming: [], past: [createCompletedMatch()] });

  await user.press(await screen.findByRole('tab', { name: 'Past' }));

  expect(await findButton(/Kothrud Kings/)).toHaveTextContent(/Won.*158\/8.*153\/10/);
});

it('names the club that cancelled a past match', async () => {
  const match = createMatch({
    status: 'cancelled',
    endReason: 'late_cancellation',
    cancelledByClubId: OPPONENT.id,
  });

  await renderUserMatches({ past: [match] }, { period: 'past' });

  expect(await screen.findByText('Kothrud Kings cancelled late')).toBeOnTheScreen();
});

it('leads a player without matches to nearby clubs', async () => {
  const { user } = await renderUserMatches({ upcoming: [] });

  await pressButtons(user, 'Find a club');

  expect(getCurrentRoute().params).toEqual({
    screen: Routes.DISCOVER,
    params: { segment: 'clubs' },
  });
});
