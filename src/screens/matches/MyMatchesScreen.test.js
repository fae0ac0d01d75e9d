import { screen } from '@testing-library/react-native';

import { createPage, getCurrentRoute, renderScreen } from '../../../dev/testing';
import { createCompletedMatch, createMatch, OWN_CLUB } from '../../../dev/testing/matchFactories';
import { pressButtons } from '../../../dev/testing/renderMatchScreen';
import { Routes } from '../../navigation/routes';
import { MyMatchesScreen } from './MyMatchesScreen';

function createUserMatch(match) {
  return {
    match,
    clubId: OWN_CLUB.id,
    isCaptain: false,
    available: true,
    canAnswerAvailability: false,
  };
}

function renderMyMatches(matchesByPeriod) {
  return renderScreen(MyMatchesScreen, {
    api: {
      'GET /me/matches': ({ query }) =>
        createPage(matchesByPeriod[query.period].map(createUserMatch)),
    },
  });
}

it('shows the user’s answer beside an upcoming match', async () => {
  await renderMyMatches({ upcoming: [createMatch()] });

  expect(await screen.findByRole('button', { name: /vs Kothrud Kings/ })).toHaveTextContent(
    /Playing/,
  );
});

it('groups matches under one heading per month', async () => {
  const februaryMatch = createMatch({ startAt: '2027-02-01T05:00:00+05:30' });

  await renderMyMatches({ upcoming: [createMatch(), createMatch(), februaryMatch] });

  expect(await screen.findByText('February 2027')).toBeOnTheScreen();
  expect(screen.getAllByText('January 2027')).toHaveLength(1);
});

it('opens a match', async () => {
  const match = createMatch();
  const { user } = await renderMyMatches({ upcoming: [match] });

  await pressButtons(user, /vs Kothrud Kings/);

  expect(getCurrentRoute()).toEqual({ name: Routes.MATCH_DETAIL, params: { matchId: match.id } });
});

it('lists results under Past', async () => {
  const { user } = await renderMyMatches({ upcoming: [], past: [createCompletedMatch()] });

  await user.press(await screen.findByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Beat Kothrud Kings')).toBeOnTheScreen();
});

it('leads a player without matches to nearby clubs', async () => {
  const { user } = await renderMyMatches({ upcoming: [] });

  await pressButtons(user, 'Find a club');

  expect(getCurrentRoute().params).toEqual({
    screen: Routes.DISCOVER,
    params: { segment: 'clubs' },
  });
});
