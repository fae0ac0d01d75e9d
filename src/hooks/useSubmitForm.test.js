import { screen } from '@testing-library/react-native';

import {
  createCurrentUser,
  createErrorResponse,
  createNetworkError,
  delayForever,
  getCurrentRoute,
  mockRoute,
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

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('submitting', () => {
  it('sends the values, shows the toast and leaves without asking', async () => {
    const requests = mockRoute(SAVE_ROUTE, createCurrentUser());
    const { user } = await renderFilledForm();

    await user.press(getButton('Save'));

    expect(await screen.findByText('Name saved')).toBeOnTheScreen();
    expect(requests).toMatchObject([{ body: { displayName: 'Ravi' } }]);
    expect(getCurrentRoute().name).toBe(Routes.MAIN_TABS);
  });

  it('sends nothing when a value is outside its limits', async () => {
    const requests = mockRoute(SAVE_ROUTE, createCurrentUser());
    const { user } = await renderScreen(NameFormScreen);

    await user.press(getButton('Save'));

    expect(await screen.findByText('Wrong length')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('is busy while the request is pending', async () => {
    const { user } = await renderFilledForm({ api: { [SAVE_ROUTE]: delayForever } });

    await user.press(getButton('Save'));

    expect(getButton('Save')).toBeBusy();
  });

  it('keeps the contents and offers Retry after a connection failure', async () => {
    const { user } = await renderFilledForm({ api: { [SAVE_ROUTE]: createNetworkError() } });

    await user.press(getButton('Save'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  it('saves on Retry', async () => {
    const { user } = await renderFilledForm({ api: { [SAVE_ROUTE]: createNetworkError() } });
    await user.press(getButton('Save'));
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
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

    await user.press(getButton('Save'));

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

    await user.press(getButton('Back'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('removes the draft once it is saved', async () => {
    const { user, store } = await renderFilledForm({ api: { [SAVE_ROUTE]: createCurrentUser() } });

    await user.press(getButton('Save'));

    await screen.findByText('Name saved');
    expect(store.getState().drafts).toEqual({});
  });

  it('stays on the form when the user keeps editing', async () => {
    const { user } = await renderFilledForm();
    await user.press(getButton('Back'));

    await user.press(getButton('Keep editing'));

    expect(getCurrentRoute().name).not.toBe(Routes.MAIN_TABS);
  });

  it('leaves and removes the draft when the user discards it', async () => {
    const { user, store } = await renderFilledForm();
    await user.press(getButton('Back'));

    await user.press(getButton('Discard'));

    expect(getCurrentRoute().name).toBe(Routes.MAIN_TABS);
    expect(store.getState().drafts).toEqual({});
  });
});
