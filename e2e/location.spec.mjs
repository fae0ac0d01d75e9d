import { expect } from '@playwright/test';

import { test } from './support/fixtures.mjs';
import { openDiscover, selectRadius } from './support/flows.mjs';

test('with location denied, Discover centres on the home locality', async ({
  openApp,
  captain,
  opponent,
}) => {
  const app = await openApp(opponent, { location: 'denied' });

  await openDiscover(app, 'Clubs');
  await app.getButton(new RegExp(captain.club.name)).waitFor();
  await selectRadius(app, 5);

  await expect(app.getText(/Location is off, so this shows what’s near Baner/)).toBeVisible();
  await expect(app.getButton(new RegExp(captain.club.name))).toBeHidden();
  await expect(app.getButton(new RegExp(opponent.club.name))).toBeVisible();
});
