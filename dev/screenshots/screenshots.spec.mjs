import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { listScreenDefects } from '../../e2e/support/screenChecks.mjs';
import { STATES } from './catalogue/index.mjs';
import { padResponseNames } from './requestHandlers.mjs';
import { readSampleData } from './sampleData/globalSetup.mjs';
import { ScreenshotPage } from './ScreenshotPage.mjs';
import { LONG_NAME_VARIANTS, STANDARD_VARIANTS } from './variants.mjs';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const MAX_PAGE_COUNT = 3;

const test = baseTest.extend({
  app: [
    async ({ browser }, provide) => {
      const app = new ScreenshotPage(await browser.newPage({ isMobile: true }));
      await app.loadPreview();
      await provide(app);
    },
    { scope: 'worker' },
  ],
});

async function captureScreen(app, imageName) {
  await app.saveImage(path.join(OUTPUT_DIRECTORY, `${imageName}.png`));
  expect.soft(await listScreenDefects(app.page, app.phone), imageName).toEqual([]);
}

async function captureLaterPages(app, imageName) {
  for (let index = 1; index < MAX_PAGE_COUNT && (await app.scrollToPage(index)); index++) {
    await captureScreen(app, `${imageName}.page-${index + 1}`);
  }
  await app.scrollToPage(0);
}

// An event's text is translated once, and an open sheet does not follow a resize of the window.
async function needsReopening(app, state, { language, phone }) {
  return (
    (state.hasEventText && language !== app.language) ||
    (phone !== app.phone && (await app.getByRole('dialog').count()) > 0)
  );
}

async function captureVariants(app, state, variants) {
  for (const variant of variants) {
    const imageName = `${variant.name}/${state.name}`;
    if (await needsReopening(app, state, variant)) {
      await app.emulatePhone(variant.phone);
      await app.openState(state, readSampleData(), variant.language);
    }
    await app.applyVariant(variant);
    await captureScreen(app, imageName);
    if (state.isPrimary && variant.isScrolled) {
      await captureLaterPages(app, imageName);
    }
  }
}

function declareCapture(title, state, variants) {
  if (variants.length === 0) {
    return;
  }
  test(title, async ({ app }) => {
    await app.emulatePhone(variants[0].phone);
    await app.openState(state, readSampleData());

    await captureVariants(app, state, variants);

    expect(app.takeErrors()).toEqual([]);
  });
}

for (const state of STATES) {
  declareCapture(state.name, state, STANDARD_VARIANTS);
  if (state.isPrimary) {
    const paddedState = { ...state, handleRequest: padResponseNames };
    declareCapture(`${state.name} with long names`, paddedState, LONG_NAME_VARIANTS);
  }
}
