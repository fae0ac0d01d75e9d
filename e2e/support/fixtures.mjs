import { expect, test as baseTest } from '@playwright/test';

import { createStorageState, launchApp } from '../../dev/preview/playwright.mjs';
import { createCaptain, createPlayer, getServerTime, resetServer } from './api.mjs';
import { AppPage } from './AppPage.mjs';
import { PREVIEW_ORIGIN } from './origins.mjs';

const CAPTAIN = { displayName: 'Rohan Deshmukh', clubName: 'Riverside XI' };
const OPPONENT = { displayName: 'Karthik Iyer', clubName: 'Baner Blasters', locality: 'Baner' };

export const test = baseTest.extend({
  emptyServer: [async ({}, provide) => provide(await resetServer()), { auto: true }],

  player: async ({}, provide) => provide(await createPlayer({ displayName: 'Arjun Kale' })),
  captain: async ({}, provide) => provide(await createCaptain(CAPTAIN)),
  opponent: async ({}, provide) => provide(await createCaptain(OPPONENT)),

  /**
   * `openApp(account, { location, link })` launches the app on a phone of its own, whose clock shows
   * the server's time. With a null account it opens signed out. An uncaught error fails the test.
   */
  openApp: async ({ browser }, provide) => {
    const pages = [];
    const uncaughtErrors = [];

    await provide(async (session, { location, link } = {}) => {
      const storageState = createStorageState({ origin: PREVIEW_ORIGIN, session, location });
      const page = await browser.newPage({ storageState });
      pages.push(page);
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.clock.setSystemTime(await getServerTime());
      await launchApp(page, { origin: PREVIEW_ORIGIN, link });
      return new AppPage(page);
    });

    await Promise.all(pages.map(page => page.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
