import { expect } from '@playwright/test';

import {
  addMember,
  createMatchAwaitingResult,
  postChallenge,
  scheduleMatch,
  submitHomeWin,
} from './support/api.mjs';
import { test } from './support/fixtures.mjs';
import { acceptChallenge, chooseCreateAction } from './support/flows.mjs';

test('posting the club’s usual terms takes at most 4 taps', async ({
  openApp,
  captain,
  opponent,
}) => {
  await scheduleMatch(captain, opponent, { overs: 12, venueName: 'Taljai Ground' });
  const app = await openApp(captain);
  const getTapCount = await app.startCountingTaps();

  await chooseCreateAction(app, /^Post challenge/);
  await expect(app.getByRole('textbox', 'Overs')).toHaveValue('12');
  await expect(app.getButton('Venue')).toContainText('Taljai Ground');
  await app.tapButton('Post challenge');

  await expect(app.getText('Clubs nearby can see this')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(4);
});

test('accepting a challenge on Home takes at most 3 taps', async ({
  openApp,
  captain,
  opponent,
}) => {
  await postChallenge(opponent);
  const app = await openApp(captain);
  const getTapCount = await app.startCountingTaps();

  await app.tapButton(/Baner Blasters/);
  await acceptChallenge(app);

  await expect(app.getText('Scheduled')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(3);
});

test('answering for the next match takes 1 tap', async ({ openApp, player, captain, opponent }) => {
  await addMember(captain, player);
  await scheduleMatch(captain, opponent);
  const app = await openApp(player);
  const getTapCount = await app.startCountingTaps();

  await app.tapButton('I’m in');

  await expect(app.getText('You’re playing')).toBeVisible();
  expect(await getTapCount()).toBe(1);
});

test('confirming a result with a rating takes at most 4 taps', async ({
  openApp,
  captain,
  opponent,
}) => {
  await submitHomeWin(captain, await createMatchAwaitingResult(captain, opponent));
  const app = await openApp(opponent);
  const getTapCount = await app.startCountingTaps();

  await app.tapButton(/^Confirm the result/);
  await app.selectRadio('5 stars');
  await app.tapButton('Confirm result');

  await expect(app.getText('Confirmed by both captains')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(4);
});

test('asking to join from an invite link takes 1 tap', async ({ openApp, player, captain }) => {
  const app = await openApp(player, { link: `tappa://join/${captain.club.management.inviteCode}` });
  const getTapCount = await app.startCountingTaps();

  await app.tapButton('Request to join');

  await expect(app.getText('You asked to join')).toBeVisible();
  expect(await getTapCount()).toBe(1);
});
