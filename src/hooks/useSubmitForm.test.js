import { screen } from '@testing-library/react-native';

import {
  createClubSummary,
  createCurrentUser,
  createErrorResponse,
  createNetworkError,
  delayForever,
  findButton,
  getButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
  waitForStoredText,
} from '../../dev/testing';
import { FormTextField, SubmitButton } from '../components/form';
import { FormLayout, NavigationHeader } from '../components/ui';
import { Routes } from '../navigation/routes';
import { limits, useCreateClubMutation } from '../services/api';
import { createTextRules } from '../utils/validation';
import { useSubmitForm } from './useSubmitForm';

const SAVE_ROUTE = 'POST /clubs';

function NameFormScreen({ navigation }) {
  const [createClub] = useCreateClubMutation();
  const form = useSubmitForm({
    defaultValues: { name: '' },
    draftKey: 'name',
    onSubmit: (body, idempotencyHeader) => createClub({ body, ...idempotencyHeader }).unwrap(),
    onSuccess: () => navigation.goBack(),
    successMessage: 'Name saved',
  });
  const rules = createTextRules(limits.ClubRequest.name, 'Wrong length');

  return (
    <FormLayout header={<NavigationHeader />} footer={<SubmitButton form={form} label="Save" />}>
      <FormTextField control={form.control} name="name" label="Name" rules={rules} />
    </FormLayout>
  );
}

async function renderFilledForm(options) {
  const result = await renderScreen(NameFormScreen, options);
  await result.user.type(screen.getByLabelText('Name'), 'Lions');
  return result;
}

describe('submitting', () => {
  it('sends the values', async () => {
    const requests = mockRoute(SAVE_ROUTE, createClubSummary());
    const { user } = await renderFilledForm();

    await pressButtons(user, 'Save');

    await screen.findByText('Name saved');
    expect(requests).toMatchObject([{ body: { name: 'Lions' } }]);
  });

  it('leaves a saved form without asking to discard it', async () => {
    const { user } = await renderFilledForm({ api: { [SAVE_ROUTE]: createClubSummary() } });

    await pressButtons(user, 'Save');

    await screen.findByText('Name saved');
    expect(getCurrentRoute().name).toBe(Routes.MAIN_TABS);
  });

  it('sends nothing when a value is outside its limits', async () => {
    const requests = mockRoute(SAVE_ROUTE, createClubSummary());
    const { user } = await renderScreen(NameFormScreen);

    await pressButtons(user, 'Save');

    expect(await screen.findByText('Wrong length')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('is busy while the request is pending', async () => {
    const { user } = await renderFilledForm({ api: { [SAVE_ROUTE]: delayForever } });

    await pressButtons(user, 'Save');

    expect(getButton('Save')).toBeBusy();
  });

  it('keeps the contents and offers Retry after a connection failure', async () => {
    const { user } = await renderFilledForm({ api: { [SAVE_ROUTE]: createNetworkError() } });

    await pressButtons(user, 'Save');

    expect(await findButton('Retry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lions');
  });

  it.each([
    ['name', 'This doesn’t look right. Check it and try again.'],
    ['lat', 'Some details don’t look right. Check them and try again.'],
  ])('explains that the server refused %s', async (fieldName, expected) => {
    const fieldErrors = { [fieldName]: 'value_error' };
    mockRoute(SAVE_ROUTE, createErrorResponse(422, 'invalid_input', { fieldErrors }));
    const { user } = await renderFilledForm();

    await pressButtons(user, 'Save');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderScreen(NameFormScreen, { isOffline: true });

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('Connect to post')).toBeOnTheScreen();
  });

  it('is disabled until a suspension ends', async () => {
    const suspension = { until: '2027-01-17T01:30:00Z', reason: 'spam' };

    await renderScreen(NameFormScreen, { currentUser: createCurrentUser({ suspension }) });

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText(/You can post again on Sun 17 Jan, 7:00 am/)).toBeOnTheScreen();
  });
});

describe('after a request without a response', () => {
  const ALREADY_SAVED_TEXT = /Your first try did go through/;
  const keyReusedResponse = createErrorResponse(409, 'idempotency_key_reused');

  /** Presses `buttonName`, waits for `expectedText`, and returns the request's idempotency key. */
  async function sendForm(user, { buttonName, response, expectedText }) {
    const requests = mockRoute(SAVE_ROUTE, response);
    await pressButtons(user, buttonName);
    await screen.findByText(expectedText);
    return requests[0].headers['idempotency-key'];
  }

  function saveForm(user, buttonName) {
    return sendForm(user, { buttonName, response: {}, expectedText: 'Name saved' });
  }

  async function editAfterFailure() {
    const result = await renderFilledForm();
    const firstKey = await sendForm(result.user, {
      buttonName: 'Save',
      response: createNetworkError(),
      expectedText: 'Retry',
    });
    await result.user.paste(screen.getByLabelText('Name'), 'Tigers');
    return { ...result, firstKey };
  }

  it('sends edited values under the same key', async () => {
    const { user, firstKey } = await editAfterFailure();

    const key = await saveForm(user, 'Retry');

    expect(key).toMatch(firstKey);
  });

  it('sends a restored draft under the same key', async () => {
    const { services, firstKey } = await editAfterFailure();
    await waitForStoredText(services, 'drafts', 'Tigers');
    const { user } = await renderScreen(NameFormScreen, { services });

    const key = await saveForm(user, 'Save');

    expect(key).toMatch(firstKey);
  });

  it('keeps the edits and says so when the first values had been saved', async () => {
    const { user } = await editAfterFailure();
    mockRoute(SAVE_ROUTE, keyReusedResponse);

    await pressButtons(user, 'Retry');

    expect(await screen.findByText(ALREADY_SAVED_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tigers');
  });

  it('uses a new key once the user knows that the first values were saved', async () => {
    const { user, firstKey } = await editAfterFailure();
    mockRoute(SAVE_ROUTE, keyReusedResponse);
    await pressButtons(user, 'Retry');
    await screen.findByText(ALREADY_SAVED_TEXT);

    const key = await saveForm(user, 'Save');

    expect(key).not.toMatch(firstKey);
  });

  it('stores the new key with the draft', async () => {
    const { user, store } = await editAfterFailure();
    mockRoute(SAVE_ROUTE, keyReusedResponse);
    await pressButtons(user, 'Retry');
    await screen.findByText(ALREADY_SAVED_TEXT);

    const key = await sendForm(user, {
      buttonName: 'Save',
      response: createNetworkError(),
      expectedText: 'Retry',
    });

    expect(store.getState().drafts.name.idempotencyKey).toBe(key);
  });
});

describe('drafts', () => {
  it('restores the contents after the app restarts', async () => {
    const { services } = await renderFilledForm();
    await waitForStoredText(services, 'drafts', 'Lions');

    await renderScreen(NameFormScreen, { services });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lions');
  });

  it('asks before discarding restored contents', async () => {
    const { services } = await renderFilledForm();
    await waitForStoredText(services, 'drafts', 'Lions');
    const { user } = await renderScreen(NameFormScreen, { services });

    await pressButtons(user, 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('removes the draft once it is saved', async () => {
    const { user, store } = await renderFilledForm({ api: { [SAVE_ROUTE]: createClubSummary() } });

    await pressButtons(user, 'Save');

    await screen.findByText('Name saved');
    expect(store.getState().drafts).toEqual({});
  });

  it('stays on the form when the user keeps editing', async () => {
    const { user } = await renderFilledForm();
    await pressButtons(user, 'Back');

    await pressButtons(user, 'Keep editing');

    expect(getCurrentRoute().name).not.toBe(Routes.MAIN_TABS);
  });

  it('leaves and removes the draft when the user discards it', async () => {
    const { user, store } = await renderFilledForm();
    await pressButtons(user, 'Back');

    await pressButtons(user, 'Discard');

    expect(getCurrentRoute().name).toBe(Routes.MAIN_TABS);
    expect(store.getState().drafts).toEqual({});
  });
});
