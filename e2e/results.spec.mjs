import { expect } from '@playwright/test';

import {
  createCompletedMatch,
  createMatchAwaitingResult,
  createModerator,
  submitHomeWin,
} from './support/api.mjs';
import { test } from './support/fixtures.mjs';

async function submitAwayWin(app) {
  await app.fillField('Riverside XI runs', '120');
  await app.fillField('Riverside XI wickets', '8');
  await app.fillField('Baner Blasters runs', '121');
  await app.fillField('Baner Blasters wickets', '5');
  await app.selectRadio('Baner Blasters');
  await app.selectRadio('4 stars');
  await app.tapButton('Submit result');
}

test('agreeing results complete the match and update both clubs', async ({
  openApp,
  captain,
  opponent,
}) => {
  // A trust score shows from the third match. These give the clubs 84 and 64.
  await createCompletedMatch(captain, opponent);
  await createCompletedMatch(captain, opponent);
  await createCompletedMatch(captain, opponent);
  await createMatchAwaitingResult(captain, opponent);
  const opponentApp = await openApp(opponent);
  await opponentApp.tapButton(/^Submit the result/);
  await submitAwayWin(opponentApp);
  await opponentApp.getText('Waiting for Riverside XI to confirm').waitFor();
  const app = await openApp(captain);

  await app.tapButton(/^Confirm the result/);
  await app.selectRadio('4 stars');
  await app.tapButton('Confirm result');

  await expect(app.getText('Confirmed by both captains')).toBeVisible();
  await expect(app.getByLabel('Riverside XI · 81 · −3')).toBeVisible();
  await expect(app.getByLabel('Baner Blasters · 71 · +7')).toBeVisible();
  await app.tapButton('Riverside XI, 120 for 8');
  await expect(app.getText(/3\s*Won\s*1\s*Lost/)).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Baner Blasters, 121 for 5');
  await expect(app.getText(/1\s*Won\s*3\s*Lost/)).toBeVisible();
});

test('results with different winners go to the moderation queue', async ({
  openApp,
  captain,
  opponent,
}) => {
  await submitHomeWin(captain, await createMatchAwaitingResult(captain, opponent));
  const opponentApp = await openApp(opponent);
  await opponentApp.tapButton(/^Confirm the result/);
  await opponentApp.tapButton('Not right? Change it');

  await submitAwayWin(opponentApp);
  await expect(opponentApp.getText('Disputed')).toBeVisible();

  const moderatorApp = await openApp(await createModerator());
  await moderatorApp.tapButton('Settings');
  await moderatorApp.tapButton(/^Moderation/);
  await moderatorApp.selectTab(/^Disputes/);
  await expect(moderatorApp.getText('Riverside XI sent')).toBeVisible();
  await expect(moderatorApp.getText('Baner Blasters sent')).toBeVisible();
  await expect(moderatorApp.getText('Results differ')).toBeVisible();
});
