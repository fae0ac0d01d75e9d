import { act, screen, waitFor } from '@testing-library/react-native';

import { findButton } from '../../../../dev/testing';
import {
  createCompletedMatch,
  createMatch,
  createResult,
  OPPONENT,
} from '../../../../dev/testing/matchFactories';
import { renderMatchScreen } from '../../../../dev/testing/renderMatchScreen';
import { navigationRef } from '../../../navigation/navigationRef';
import { Routes } from '../../../navigation/routes';
import { MatchDetailScreen } from '../MatchDetailScreen';

const MATCH_DAY_EVENING = Date.parse('2027-01-17T19:00:00+05:30');

async function queryCelebration() {
  await findButton('Directions');
  return screen.queryByTestId('celebration', { includeHiddenElements: true });
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(MATCH_DAY_EVENING);
});

afterEach(() => {
  Date.now.mockRestore();
});

it('celebrates an acceptance', async () => {
  await renderMatchScreen(MatchDetailScreen, createMatch(), { params: { isNewlyAccepted: true } });

  expect(await queryCelebration()).toBeOnTheScreen();
});

it('celebrates a recent win of the viewer’s club', async () => {
  await renderMatchScreen(MatchDetailScreen, createCompletedMatch());

  expect(await queryCelebration()).toBeOnTheScreen();
});

it('does not celebrate a win on a second visit', async () => {
  const match = createCompletedMatch();
  const screens = { [Routes.MATCH_DETAIL]: MatchDetailScreen };
  await renderMatchScreen(MatchDetailScreen, match, { screens });
  await findButton('Directions');

  await act(() =>
    navigationRef.reset({ routes: [{ name: Routes.MATCH_DETAIL, params: { matchId: match.id } }] }),
  );

  await waitFor(async () => expect(await queryCelebration()).not.toBeOnTheScreen());
});

it.each([
  ['a loss', { result: createResult({ winnerClubId: OPPONENT.id }) }],
  ['a win 8 days ago', { startAt: '2027-01-09T01:30:00Z' }],
  ['a match of other clubs', { ownSide: null }],
])('does not celebrate %s', async (description, overrides) => {
  await renderMatchScreen(MatchDetailScreen, createCompletedMatch(overrides));

  expect(await queryCelebration()).not.toBeOnTheScreen();
});
