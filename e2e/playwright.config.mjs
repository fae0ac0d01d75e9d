import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/preview/playwright.mjs';
import { API_ORIGIN, E2E_API_PORT, E2E_PREVIEW_PORT, PREVIEW_ORIGIN } from './support/origins.mjs';
import { MEDIUM_PHONE } from './support/phones.mjs';

const VITE_COMMAND = 'npx vite --config dev/preview/vite.config.mjs';

const serverOptions = {
  cwd: '..',
  env: { API_PORT: E2E_API_PORT, PREVIEW_PORT: E2E_PREVIEW_PORT },
  timeout: 300_000,
};

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  // Each test resets the server's database and clock, so tests cannot overlap.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    contextOptions: { reducedMotion: 'reduce' },
    viewport: MEDIUM_PHONE.viewport,
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: 'poetry -C server run python -m dev.e2e',
      url: `${API_ORIGIN}/health`,
      // The default, SIGKILL, would leave the scratch database behind.
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      ...serverOptions,
      name: 'preview',
      // The proxy would log an error for the WebSocket of each page that closes.
      command: `${VITE_COMMAND} build -l error && ${VITE_COMMAND} preview -l silent`,
      url: `${PREVIEW_ORIGIN}/preview/`,
    },
  ],
});
