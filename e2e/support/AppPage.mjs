import { updateDeviceSettings, waitUntilReady } from '../../dev/preview/playwright.mjs';

/** The app on one phone. A string names an element exactly, and a RegExp matches part of a name. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getByLabel(label) {
    return this.page.getByLabel(label, { exact: true });
  }

  /** Skips the screens behind the current one, which stay mounted. */
  getText(text) {
    const accessibleElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(accessibleElements);
  }

  tapButton(name) {
    return this.getButton(name).tap();
  }

  tapDialogButton(name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
  }

  selectTab(name) {
    return this.getByRole('tab', name).tap();
  }

  selectRadio(name) {
    return this.getByRole('radio', name).tap();
  }

  fillField(label, text) {
    return this.getByRole('textbox', label).fill(text);
  }

  /** Returns a function that resolves to the number of taps made since this call. */
  async startCountingTaps() {
    const counter = await this.page.evaluateHandle(() => {
      const state = { tapCount: 0 };
      window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
      return state;
    });
    return () => counter.evaluate(state => state.tapCount);
  }

  /** Sets the screen size and the safe-area insets, which the app reads again on a resize. */
  async emulatePhone(phone) {
    const { viewport, insets } = phone;
    this.phone = phone;
    await this.sendDevToolsCommand('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize(viewport);
  }

  async sendDevToolsCommand(method, params) {
    this.devTools ??= await this.page.context().newCDPSession(this.page);
    return this.devTools.send(method, params);
  }

  readStorage(key) {
    return this.page.evaluate(name => window.preview.services.keyValueStorage.getItem(name), key);
  }

  disconnectNetwork() {
    return updateDeviceSettings(this.page, { isOnline: false });
  }

  async restartApp() {
    await this.page.reload();
    await waitUntilReady(this.page);
  }
}
