import { defineConfig } from '@playwright/test';

import e2eConfig from '../../e2e/playwright.config.mjs';

export default defineConfig({
  ...e2eConfig,
  outputDir: '../../test-results',
  globalSetup: './sampleData/globalSetup.mjs',
  // No state resets the server or depends on another state.
  fullyParallel: true,
  workers: '50%',
  use: {
    ...e2eConfig.use,
    // Phones do not hint fonts, and hinting changes the width of text.
    launchOptions: { ...e2eConfig.use.launchOptions, args: ['--font-render-hinting=none'] },
  },
  webServer: e2eConfig.webServer.map(server => ({ ...server, cwd: '../..' })),
});
