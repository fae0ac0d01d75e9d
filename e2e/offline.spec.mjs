import { expect } from '@playwright/test';

import { scheduleMatch } from './support/api.mjs';
import { test } from './support/fixtures.mjs';

const NEXT_MATCH = /^Next match.*Riverside XI.*Baner Blasters/;

async function expectOfflineHome(app) {
  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getButton(NEXT_MATCH)).toBeVisible();
  await expect(app.getButton('Post challenge')).toBeDisabled();
  await expect(app.getText('Connect to post').last()).toBeVisible();
}

test('offline, Home keeps its match and disables posting', async ({
  openApp,
  captain,
  opponent,
}) => {
  await scheduleMatch(captain, opponent);
  const app = await openApp(captain);
  await app.getButton(NEXT_MATCH).waitFor();

  await app.disconnectNetwork();

  await expectOfflineHome(app);
});

test('after a restart offline, Home shows the cached match', async ({
  openApp,
  captain,
  opponent,
}) => {
  await scheduleMatch(captain, opponent);
  const app = await openApp(captain);
  await expect.poll(() => app.readStorage('offlineCache')).toContain('upcomingMatches');
  await app.disconnectNetwork();

  await app.restartApp();

  await expectOfflineHome(app);
});
