import { expect } from '@playwright/test';

import { test } from './support/fixtures.mjs';
import {
  acceptChallenge,
  counterWithOvers,
  openDiscover,
  signUp,
  submitChallengeForm,
  submitNewClub,
} from './support/flows.mjs';

const NEXT_MATCH =
  /^Next match.*Kothrud Kings.*Baner Blasters.*MIT College Ground · 15 overs · ₹500/;

test('a new captain and a club nearby agree a match', async ({ openApp, opponent }) => {
  const captainApp = await openApp(null);
  await test.step('the captain signs up, creates a club and posts a challenge', async () => {
    await signUp(captainApp, 'Sameer Kulkarni');
    await submitNewClub(captainApp, 'Kothrud Kings');
    await captainApp.getByRole('heading', 'Kothrud Kings').waitFor();
    await captainApp.tapButton('Back');
    await captainApp.tapButton('Post challenge');
    await submitChallengeForm(captainApp, { overs: '20', entryFee: '500' });
    await captainApp.getText('Clubs nearby can see this').waitFor();
    await captainApp.tapButton('Back');
  });

  const opponentApp = await openApp(opponent);
  await test.step('the opponent finds the challenge and counters', async () => {
    await openDiscover(opponentApp, 'Challenges');
    await opponentApp.tapButton(/Kothrud Kings/);
    await counterWithOvers(opponentApp, '15');
    await opponentApp.tapButton('Back');
    await opponentApp.selectTab('Home');
  });

  await test.step('the captain accepts the counter', async () => {
    await captainApp.tapButton(/^Baner Blasters sent a counter/);
    await acceptChallenge(captainApp);
    await captainApp.tapButton('Back');
  });

  await expect(captainApp.getButton(NEXT_MATCH)).toBeVisible();
  await expect(opponentApp.getButton(NEXT_MATCH)).toBeVisible();
});
