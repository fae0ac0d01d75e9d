import { expect } from '@playwright/test';

import { createCompletedMatch } from './support/api.mjs';
import { test } from './support/fixtures.mjs';
import { chooseCreateAction, openDiscover } from './support/flows.mjs';

async function blockFromDiscover(app, name) {
  await openDiscover(app, 'Players');
  await app.tapButton(name);
  await app.tapButton('More options');
  await app.tapDialogButton('Block');
  const confirmation = app.getByRole('dialog').filter({ hasText: 'You won’t see each other' });
  await confirmation.getByRole('button', { name: 'Block' }).tap();
  await app.getByRole('heading', 'Discover').waitFor();
}

test('a blocked user leaves Discover and the leaderboards', async ({
  openApp,
  captain,
  opponent,
}) => {
  await createCompletedMatch(captain, opponent);
  const app = await openApp(captain);
  await app.selectTab('Leaderboards');
  await app.selectTab('Players');
  await app.getButton(/^Rank 2, Karthik Iyer/).waitFor();

  await blockFromDiscover(app, /^Karthik Iyer/);

  await expect(app.getText('No players within 25 km')).toBeVisible();
  await app.selectTab('Leaderboards');
  await expect(app.getButton(/^Rank 1, Rohan Deshmukh/).first()).toBeVisible();
  await expect(app.getButton(/Karthik Iyer/)).toBeHidden();
});

test('a blocked captain cannot invite the blocker', async ({ openApp, player, captain }) => {
  const captainApp = await openApp(captain);
  await chooseCreateAction(captainApp, /^Invite players/);
  await captainApp.getText('Arjun Kale').waitFor();
  await blockFromDiscover(await openApp(player), /^Rohan Deshmukh/);

  await captainApp.tapButton('Invite');

  await expect(captainApp.getText('This is no longer available.')).toBeVisible();
  await expect(captainApp.getText('No players nearby yet')).toBeVisible();
});
