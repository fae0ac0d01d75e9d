import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getServerTime } from '../../e2e/support/api.mjs';
import { AppPage } from '../../e2e/support/AppPage.mjs';
import { PREVIEW_ORIGIN } from '../../e2e/support/origins.mjs';
import { collectPageErrors } from '../../e2e/support/screenChecks.mjs';
import {
  launchApp,
  navigateTo,
  updateDeviceSettings,
  waitUntilReady,
} from '../preview/playwright.mjs';
import {
  disableLongTimers,
  isLoadingIndicatorVisible,
  replaceRootRoute,
  scrollToPage,
  setCurrentTime,
  setTextSize,
  waitForStableDom,
} from './pageScripts.mjs';
import { interceptApiRequests } from './requestHandlers.mjs';

const PHONE_STYLES_PATH = path.join(import.meta.dirname, 'phone.css');
const CATALOGUE_LANGUAGE = 'en';

/** One browser page, on which the app is relaunched for each state of the catalogue. */
export class ScreenshotPage extends AppPage {
  async loadPreview() {
    this.errors = collectPageErrors(this.page);
    await this.page.addInitScript(setCurrentTime, await getServerTime());
    await launchApp(this.page, { origin: PREVIEW_ORIGIN });
    await this.page.addStyleTag({ path: PHONE_STYLES_PATH });
    await this.page.evaluate(disableLongTimers);
    await this.page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  }

  /**
   * The catalogue names controls in English, so only the last step runs in `language`.
   *
   * @param {import('./catalogue/index.mjs').ScreenState} state
   */
  async openState({ steps = [], ...state }, sampleData, language = CATALOGUE_LANGUAGE) {
    await this.resetApp(state, sampleData, steps.length > 0 ? CATALOGUE_LANGUAGE : language);
    if (state.route) {
      await this.openRoute(state, sampleData);
    }
    for (const runStep of steps) {
      await this.waitUntilLoaded();
      await runStep(this, runStep === steps.at(-1) ? language : CATALOGUE_LANGUAGE);
    }
    await this.waitForState(state);
  }

  async waitForState({ isLoading, expectedText }) {
    if (isLoading) {
      await this.waitForLoadingState(true);
      return;
    }
    if (this.language === CATALOGUE_LANGUAGE) {
      await this.page.getByText(expectedText, { exact: true }).last().waitFor();
    }
    await this.waitUntilLoaded();
  }

  async resetApp({ login, device, handleRequest }, { sessions }, language) {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    if (handleRequest) {
      await interceptApiRequests(this.page, handleRequest);
    }
    const options = { session: sessions[login], deviceSettings: { ...device, language } };
    await this.page.evaluate(value => window.preview.resetApp(value), options);
    await waitUntilReady(this.page);
    this.language = language;
  }

  async openRoute({ route, getParams, canGoBack }, sampleData) {
    const params = getParams?.(sampleData);
    if (canGoBack) {
      await navigateTo(this.page, route, params);
    } else {
      await this.page.evaluate(replaceRootRoute, { name: route, params });
    }
  }

  async applyVariant({ colorScheme, language, phone, textPercentage }) {
    await this.page.emulateMedia({ colorScheme });
    await this.emulatePhone(phone);
    await this.page.evaluate(setTextSize, textPercentage);
    await this.setLanguage(language);
  }

  /** Resolves when the screen has rendered. */
  async setLanguage(language) {
    // A change of device settings renders the whole app again.
    if (language !== this.language) {
      await updateDeviceSettings(this.page, { language });
      this.language = language;
    }
    await this.page.evaluate(waitForStableDom);
  }

  /** Returns false when the content is already as near to that page as it can scroll. */
  async scrollToPage(pageIndex) {
    const hasScrolled = await this.page.evaluate(scrollToPage, pageIndex);
    if (hasScrolled) {
      await this.page.evaluate(waitForStableDom);
    }
    return hasScrolled;
  }

  /** Takes half the time of `page.screenshot`, which compresses the image more. */
  async saveImage(filePath) {
    const { data } = await this.sendDevToolsCommand('Page.captureScreenshot', {
      optimizeForSpeed: true,
    });
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, data, 'base64');
  }

  /** Returns the console errors and uncaught errors since the previous call. */
  takeErrors() {
    return this.errors.splice(0);
  }

  waitForLoadingState(isLoading) {
    return expect.poll(() => this.page.evaluate(isLoadingIndicatorVisible)).toBe(isLoading);
  }

  async waitUntilLoaded() {
    await this.page.evaluate(waitForStableDom);
    await this.waitForLoadingState(false);
  }
}
