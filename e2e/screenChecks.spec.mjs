import { expect } from '@playwright/test';

import { navigateTo } from '../dev/preview/playwright.mjs';
import { createCompletedMatch, postChallenge, scheduleMatch } from './support/api.mjs';
import { test } from './support/fixtures.mjs';
import { MEDIUM_PHONE, SMALL_PHONE } from './support/phones.mjs';
import { collectPageErrors, listScreenDefects } from './support/screenChecks.mjs';

function listMainScreens({ opponent, challenge, match }) {
  return [
    { route: 'Home', expectedText: 'Next match' },
    { route: 'Discover', expectedText: 'Baner Blasters' },
    { route: 'Leaderboards', expectedText: '1st' },
    { route: 'Notifications', expectedText: 'Today' },
    { route: 'ClubDetail', params: { clubId: opponent.club.id }, expectedText: 'Recent matches' },
    { route: 'PlayerProfile', params: { playerId: opponent.user.id }, expectedText: 'Batting' },
    { route: 'ChallengeDetail', params: { challengeId: challenge.id }, expectedText: 'Accept' },
    { route: 'MatchDetail', params: { matchId: match.id }, expectedText: 'Your squad' },
    { route: 'PostChallenge', expectedText: 'Entry fee' },
    { route: 'Settings', expectedText: 'Sign out' },
  ];
}

test('the main screens pass the screen checks', async ({ openApp, captain, opponent }) => {
  await createCompletedMatch(captain, opponent);
  const match = await scheduleMatch(captain, opponent);
  const challenge = await postChallenge(opponent);
  const app = await openApp(captain);
  await app.emulatePhone(SMALL_PHONE);
  const errors = collectPageErrors(app.page);

  for (const { route, params, expectedText } of listMainScreens({ opponent, challenge, match })) {
    await navigateTo(app.page, route, params);
    await app.getText(expectedText).first().waitFor();
    await expect.poll(() => listScreenDefects(app.page, SMALL_PHONE), route).toEqual([]);
  }

  expect(errors).toEqual([]);
});

test('the screen checks report each kind of defect', async ({ page }) => {
  await page.setContent(`
    <div id="root">
      <div style="height: 60px">Settings</div>
      <div role="button" style="width: 44px; height: 44px"></div>
      <div role="button" style="height: 43px">Accept</div>
      <div style="width: 400px">Riverside XI</div>
      <div>matches.detail.title</div>
      <div>all_rounder</div>
    </div>
  `);

  expect(await listScreenDefects(page, MEDIUM_PHONE)).toEqual([
    'Control without a label: ""',
    'Touch target under 44: "Accept"',
    'Horizontal overflow: "Riverside XI"',
    'Under a system bar: "Settings"',
    'Raw key or value: "matches.detail.title"',
    'Raw key or value: "all_rounder"',
  ]);
});
