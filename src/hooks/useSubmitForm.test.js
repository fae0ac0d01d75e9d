import { screen } from '@testing-library/react-native';

import {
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
import { limits, useUpdateProfileMutation } from '../services/api';
import { createTextRules } from '../utils/validation';
import { useSubmitForm } from './useSubmitForm';

const SAVE_ROUTE = 'PUT /me/profile';

function NameFormScreen({ navigation }) {
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSubmitForm({
    defaultValues: { displayName: '' },
    draftKey: 'name',
    onSubmit: body => updateProfile({ body }).unwrap(),
    onSuccess: () => navigation.goBack(),
    successMessage: 'Name saved',
  });
  const rules = createTextRules(limits.ProfileRequest.displayName, 'Wrong length');

  return (
    <FormLayout header={<NavigationHeader />} footer={<SubmitButton form={form} label="Save" />}>
      <FormTextField control={form.control} name="displayName" label="Name" rules={rules} />
    </FormLayout>
  );
}

async function renderFilledForm(options) {
  const result = await renderScreen(NameFormScreen, options);
  await result.user.type(screen.getByLabelText('Name'), 'Ravi');
  return result;
}

describe('submitting', () => {
  it('sends the values', async () => {
    const requests = mockRoute(SAVE_ROUTE, createCurrentUser());
    const { user } = await renderFilledForm();

    await pressButtons(user, 'Save');

    await screen.findByText('Name saved');
    expect(requests).toMatchObject([{ body: { displayName: 'Ravi' } }]);
  });

  it('leaves a saved form without asking to discard it', async () => {
    const { user } = await renderFilledForm({ api: { [SAVE_ROUTE]: createCurrentUser() } });

    await pressButtons(user, 'Save');

    await screen.findByText('Name saved');
    expect(getCurrentRoute().name).toBe(Routes.MAIN_TABS);
  });

  it('sends nothing when a value is outside its limits', async () => {
    const requests = mockRoute(SAVE_ROUTE, createCurrentUser());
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
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  it('saves on Retry', async () => {
    const { user } = await renderFilledForm({ api: { [SAVE_ROUTE]: createNetworkError() } });
    await pressButtons(user, 'Save');
    const retryButton = await findButton('Retry');
    mockRoute(SAVE_ROUTE, createCurrentUser());

    await user.press(retryButton);

    expect(await screen.findByText('Name saved')).toBeOnTheScreen();
  });

  it.each([
    ['displayName', 'This doesn’t look right. Check it and try again.'],
    ['homeLat', 'Some details don’t look right. Check them and try again.'],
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

describe('drafts', () => {
  it('restores the contents after the app restarts', async () => {
    const { services } = await renderFilledForm();
    await waitForStoredText(services, 'drafts', 'Ravi');

    await renderScreen(NameFormScreen, { services });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  it('asks before discarding restored contents', async () => {
    const { services } = await renderFilledForm();
    await waitForStoredText(services, 'drafts', 'Ravi');
    const { user } = await renderScreen(NameFormScreen, { services });

    await pressButtons(user, 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('removes the draft once it is saved', async () => {
    const { user, store } = await renderFilledForm({ api: { [SAVE_ROUTE]: createCurrentUser() } });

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
