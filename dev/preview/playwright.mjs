import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { resumeSession } from './devApi.mjs';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const TOKEN_DIRECTORY = path.join(tmpdir(), 'tappa-preview-tokens');
const DEFAULT_ORIGIN = `http://127.0.0.1:${process.env.PREVIEW_PORT ?? 5173}`;
// Vite bundles the dependencies during the first page load.
const STARTUP_TIMEOUT_MS = 120_000;

export function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory => CHROMIUM_COMMANDS.map(command => path.join(directory, command)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium.`);
  }
  return executablePath;
}

/** Returns `{ token, user }` for `phone`, reusing the token of an earlier run when it is valid. */
export async function getSession(phone, origin = DEFAULT_ORIGIN) {
  const tokenPath = path.join(TOKEN_DIRECTORY, encodeURIComponent(origin + phone));
  const token = existsSync(tokenPath) ? await readFile(tokenPath, 'utf8') : null;
  const session = await resumeSession(origin, { phone, token });
  await mkdir(TOKEN_DIRECTORY, { recursive: true });
  await writeFile(tokenPath, session.token);
  return session;
}

/** The `localStorage` of a phone with these settings, signed in if `session` is given. */
export function createStorageState({ origin, session, language, location, isOnline }) {
  const values = {
    'preview.deviceSettings': JSON.stringify({ location, isOnline }),
    preferences: JSON.stringify({ language }),
    ...(session && {
      'keychain.token': session.token,
      session: JSON.stringify({ user: session.user }),
    }),
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export async function waitUntilReady(page) {
  await page.waitForFunction(() => window.preview?.navigationRef.isReady(), null, {
    timeout: STARTUP_TIMEOUT_MS,
  });
}

export async function launchApp(page, { origin, link }) {
  await page.goto(`${origin}/preview/?${new URLSearchParams(link && { link })}`);
  await waitUntilReady(page);
}

/** Opens a route by its name in `Routes`. A tab's name works while the tabs are showing. */
export async function navigateTo(page, route, params) {
  await waitUntilReady(page);
  await page.evaluate(args => window.preview.navigationRef.navigate(...args), [route, params]);
}

/** Changes `isOnline` or `location`. The change also applies after `page.reload()`. */
export function updateDeviceSettings(page, changes) {
  return page.evaluate(value => window.preview.updateDeviceSettings(value), changes);
}
