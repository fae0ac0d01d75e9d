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

const LAUNCH_VIEWPORT = { width: 390, height: 844 };

/** One browser page, on which the app is relaunched for each state of the catalogue. */
export class ScreenshotPage extends AppPage {
  async loadPreview() {
    this.errors = collectPageErrors(this.page);
    await this.page.addInitScript(setCurrentTime, await getServerTime());
    await launchApp(this.page, { origin: PREVIEW_ORIGIN });
    await this.page.evaluate(disableLongTimers);
    await this.page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  }

  /** @param {import('./catalogue/index.mjs').ScreenState} state */
  async openState(state, sampleData) {
    await this.resetApp(state, sampleData);
    if (state.route) {
      await this.openRoute(state, sampleData);
    }
    for (const runStep of state.steps ?? []) {
      await this.waitUntilLoaded();
      await runStep(this);
    }
    if (state.isLoading) {
      await this.waitForLoadingState(true);
    } else {
      await this.page.getByText(state.expectedText, { exact: true }).last().waitFor();
      await this.waitUntilLoaded();
    }
  }

  async resetApp({ login, device, handleRequest }, { sessions }) {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    if (handleRequest) {
      await interceptApiRequests(this.page, handleRequest);
    }
    await this.page.setViewportSize(LAUNCH_VIEWPORT);
    const options = { session: sessions[login], deviceSettings: device };
    await this.page.evaluate(value => window.preview.resetApp(value), options);
  }

  async openRoute({ route, getParams, canGoBack }, sampleData) {
    const params = getParams?.(sampleData);
    if (canGoBack) {
      await navigateTo(this.page, route, params);
    } else {
      await waitUntilReady(this.page);
      await this.page.evaluate(replaceRootRoute, { name: route, params });
    }
  }

  async applyVariant({ colorScheme, language, viewport, textPercentage }) {
    await this.page.emulateMedia({ colorScheme });
    await this.page.setViewportSize(viewport);
    await this.page.evaluate(setTextSize, textPercentage);
    await updateDeviceSettings(this.page, { language });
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
