// Each function returns a step of a catalogue entry: `(app, language) => Promise`.
import { randomInt } from 'node:crypto';

import { abortRequest, interceptApiRequests, stallRequest } from './requestHandlers.mjs';

const UNUSED_PHONE_RANGE = [9_000_100_000, 9_001_000_000];

/** Finds a control by its English name, then switches to `language` and returns that control. */
async function findControl(app, language, locator, container = app.page) {
  if (language === app.language) {
    return locator;
  }
  const controls = container.locator('[role], input');
  const target = await locator.elementHandle();
  const index = await controls.evaluateAll(
    (elements, element) => elements.indexOf(element),
    target,
  );
  await app.setLanguage(language);
  return controls.nth(index);
}

function tapControl(role, name, getContainer = page => page) {
  return async (app, language) => {
    const container = getContainer(app.page);
    const locator = container.getByRole(role, { name, exact: true }).first();
    const control = await findControl(app, language, locator, container);
    await control.tap();
  };
}

export const tapButton = name => tapControl('button', name);
export const tapDialogButton = name => tapControl('button', name, page => page.getByRole('dialog'));
export const selectTab = name => tapControl('tab', name);
export const selectRadio = name => tapControl('radio', name);
export const tapMap = () => app => app.page.getByTestId('map').last().tap();

export const fillField = (label, text) => async (app, language) => {
  const control = await findControl(app, language, app.getByRole('textbox', label));
  await control.fill(text);
};
export const fillUnusedPhone = () => app =>
  app.fillField('Mobile number', String(randomInt(...UNUSED_PHONE_RANGE)));
export const fillSearch = text => app => app.getByRole('searchbox').fill(text);

export const disconnectNetwork = () => app => app.disconnectNetwork();
export const abortRequests = () => app => interceptApiRequests(app.page, abortRequest);
export const stallRequests = () => app => interceptApiRequests(app.page, stallRequest);
