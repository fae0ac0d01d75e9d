import { expect } from '@playwright/test';

import { postChallenge } from './support/api.mjs';
import { test } from './support/fixtures.mjs';
import {
  acceptChallenge,
  counterWithOvers,
  openDiscover,
  selectRadius,
  submitChallengeForm,
} from './support/flows.mjs';
import { moveNorth } from './support/geography.mjs';

test('a challenge 8 km away is listed at 10 km but not at 5 km', async ({
  openApp,
  captain,
  opponent,
}) => {
  const captainApp = await openApp(captain);
  await captainApp.tapButton('Post challenge');
  await submitChallengeForm(captainApp, { overs: '20', entryFee: '500' });
  await captainApp.getText('Clubs nearby can see this').waitFor();
  const opponentApp = await openApp(opponent, { location: moveNorth(captain.user.homePlace, 8) });
  await openDiscover(opponentApp, 'Challenges');

  await selectRadius(opponentApp, 5);
  await expect(opponentApp.getText('No open challenges within 5 km')).toBeVisible();

  await selectRadius(opponentApp, 10);
  await expect(opponentApp.getButton(/Riverside XI.* 8 km.*Overs 20.*₹500/)).toBeVisible();
});

test('an accepted counter creates a match on its terms', async ({ openApp, captain, opponent }) => {
  await postChallenge(captain, { overs: 20 });
  const opponentApp = await openApp(opponent);
  await opponentApp.tapButton(/Riverside XI/);
  await counterWithOvers(opponentApp, '15');
  const captainApp = await openApp(captain);
  await captainApp.tapButton(/^Baner Blasters sent a counter/);

  await acceptChallenge(captainApp);
  await opponentApp.tapButton(/^Previous offer/);

  await expect(captainApp.getText(/^15\s*Overs$/)).toBeVisible();
  await expect(opponentApp.getText('Countered')).toBeVisible();
});

test('60 overs block the submission', async ({ openApp, captain }) => {
  const app = await openApp(captain);
  await app.tapButton('Post challenge');

  await submitChallengeForm(app, { overs: '60', entryFee: '500' });

  await expect(app.getText('Overs must be 5–50.')).toBeVisible();
  await expect(app.getByRole('textbox', 'Overs')).toBeFocused();
});

test('a counter appears on the other phone without a reload', async ({
  openApp,
  captain,
  opponent,
}) => {
  await postChallenge(captain);
  const captainApp = await openApp(captain);
  await captainApp.getText(/^No matches yet/).waitFor();
  const opponentApp = await openApp(opponent);
  await opponentApp.tapButton(/Riverside XI/);

  await counterWithOvers(opponentApp, '15');

  await expect(captainApp.getButton(/^Baner Blasters sent a counter.*15 overs/)).toBeVisible();
  await expect(captainApp.getByRole('tab', 'Notifications, 1 unread')).toBeVisible();
});
