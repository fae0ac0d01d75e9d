import { expect } from '@playwright/test';

import { test } from './support/fixtures.mjs';
import { signUp } from './support/flows.mjs';
import { PREVIEW_ORIGIN } from './support/origins.mjs';

test('a new user signs in, completes the profile and sees an empty Home', async ({ openApp }) => {
  const app = await openApp(null);

  await signUp(app, 'Arjun Kale');

  await expect(app.getText('No matches yet – find a club or post a challenge.')).toBeVisible();
});

test('an invite link leads a new user to the club after sign-up', async ({ openApp, captain }) => {
  const app = await openApp(null, {
    link: `${PREVIEW_ORIGIN}/join/${captain.club.management.inviteCode}`,
  });

  await signUp(app, 'Arjun Kale');

  await expect(app.getByRole('heading', 'Riverside XI')).toBeVisible();
  await expect(app.getButton('Request to join')).toBeEnabled();
});
