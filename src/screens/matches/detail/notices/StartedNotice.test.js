import { screen } from '@testing-library/react-native';

import { findButton } from '../../../../../dev/testing';
import {
  createMatch,
  createNoShowClaim,
  createOwnSide,
  OWN_CLUB,
} from '../../../../../dev/testing/matchFactories';
import { renderMatchScreen } from '../../../../../dev/testing/renderMatchScreen';
import { MatchDetailScreen } from '../../MatchDetailScreen';

const THIRTY_MINUTES_AFTER_START = Date.parse('2027-01-17T07:30:00+05:30');

const match = createMatch({ allowedActions: ['claim_no_show'] });

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(THIRTY_MINUTES_AFTER_START);
});

afterEach(() => {
  Date.now.mockRestore();
});

it('replaces the status "Scheduled"', async () => {
  await renderMatchScreen(MatchDetailScreen, match);

  expect(await screen.findByText('Under way')).toBeOnTheScreen();
});

it('does not say "Under way" after a no-show claim', async () => {
  const ownSide = createOwnSide({ noShowClaim: createNoShowClaim(OWN_CLUB) });

  await renderMatchScreen(MatchDetailScreen, createMatch({ ownSide }));

  expect(await screen.findByText('No-show claim')).toBeOnTheScreen();
});

it('says when the result can be sent', async () => {
  await renderMatchScreen(MatchDetailScreen, match);

  expect(await screen.findByText(/send the result from 9:00 am/)).toBeOnTheScreen();
});

it('offers the no-show claim without opening the menu', async () => {
  await renderMatchScreen(MatchDetailScreen, match);

  expect(await findButton('Opponent did not turn up')).toBeEnabled();
});
