import { expect } from '@playwright/test';

import { createCaptain } from './support/api.mjs';
import { test } from './support/fixtures.mjs';
import { openDiscover, submitNewClub } from './support/flows.mjs';
import { moveNorth } from './support/geography.mjs';

test('a new club shows its creator as owner and captain, and "New"', async ({
  openApp,
  player,
}) => {
  const app = await openApp(player);

  await submitNewClub(app, 'Kothrud Kings');

  await expect(app.getByRole('heading', 'Kothrud Kings')).toBeVisible();
  await expect(app.getButton('Arjun Kale Owner · Captain')).toBeVisible();
  await expect(app.getButton(/^New Trust/)).toBeVisible();
});

test('the name of a club 3 km away is rejected', async ({ openApp, player }) => {
  const clubPosition = moveNorth(player.user.homePlace, 3);
  await createCaptain({ displayName: 'Rohan Deshmukh', clubName: 'Riverside XI', clubPosition });
  const app = await openApp(player);

  await submitNewClub(app, 'Riverside XI');

  await expect(app.getText(/That name is taken/)).toBeVisible();
});

test('an approved join request becomes a membership', async ({ openApp, player, captain }) => {
  const playerApp = await openApp(player);
  await openDiscover(playerApp, 'Clubs');
  await playerApp.tapButton(/Riverside XI/);
  await playerApp.tapButton('Request to join');
  await playerApp.getText('You asked to join').waitFor();
  const captainApp = await openApp(captain);
  await captainApp.tapButton('Riverside XI');
  await captainApp.tapButton('Review');

  await captainApp.tapButton('Approve');

  await expect(captainApp.getButton('Manage Arjun Kale')).toBeVisible();
  await expect(captainApp.getText('2 of 30')).toBeVisible();
  await expect(captainApp.getButton('Approve')).toBeHidden();
});
