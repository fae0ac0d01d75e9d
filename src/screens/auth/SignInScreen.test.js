import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  createNetworkError,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { Routes } from '../../navigation/routes';
import { endSession, SignOutReason } from '../../store/sessionSlice';
import { PRIVACY_URL, TERMS_URL } from '../../utils/links';
import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

const REQUEST_ROUTE = 'POST /auth/request-code';
const CODE_RESPONSE = { phone: '+919800000012', resendAfterSeconds: 30 };

function renderSignIn(options) {
  const screens = { [Routes.SIGN_IN]: SignInScreen, [Routes.VERIFY_CODE]: VerifyCodeScreen };
  return renderScreen(SignInScreen, { currentUser: null, screens, ...options });
}

async function submitPhone(user, text) {
  await user.paste(screen.getByLabelText('Mobile number'), text);
  await pressButtons(user, 'Send code');
}

it('sends a code to a pasted number and asks for it', async () => {
  const requests = mockRoute(REQUEST_ROUTE, CODE_RESPONSE);
  const { user } = await renderSignIn();

  await submitPhone(user, '098000-00012');

  expect(await screen.findByText('Sent to +91 98000 00012')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ phone: '+919800000012' });
});

it('refuses a number with too many digits and keeps it whole', async () => {
  const requests = mockRoute(REQUEST_ROUTE, CODE_RESPONSE);
  const { user } = await renderSignIn();

  await submitPhone(user, '+9198000000123');

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('+9198000000123');
  expect(requests).toEqual([]);
});

it('asks for the previous code when a resend is too soon', async () => {
  mockRoute(REQUEST_ROUTE, createErrorResponse(429, 'resend_too_soon', { retryAfterSeconds: 25 }));
  const { user } = await renderSignIn();

  await submitPhone(user, '9800000012');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  expect(screen.getByText(/Send a new code in 0:\d\d/)).toBeOnTheScreen();
});

it('asks for the last code when the hourly limit is reached', async () => {
  mockRoute(
    REQUEST_ROUTE,
    createErrorResponse(429, 'code_limit_reached', { retryAfterSeconds: 900 }),
  );
  const { user } = await renderSignIn();

  await submitPhone(user, '9800000012');

  expect(await screen.findByText(/Use the last one we sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
});

it('keeps the number and offers Retry when the SMS cannot be sent', async () => {
  mockRoute(REQUEST_ROUTE, createErrorResponse(503, 'sms_delivery_failed'));
  const { user } = await renderSignIn();

  await submitPhone(user, '9800000012');

  expect(await findButton('Retry')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('98000 00012');
});

it('names the connection as the cause when the server is unreachable', async () => {
  const { user } = await renderSignIn({ api: { [REQUEST_ROUTE]: createNetworkError() } });

  await submitPhone(user, '9800000012');

  expect(await screen.findByText(/Couldn’t reach Tappa/)).toBeOnTheScreen();
});

it('returns to the typed number on Change', async () => {
  const { user } = await renderSignIn({ api: { [REQUEST_ROUTE]: CODE_RESPONSE } });
  await submitPhone(user, '9800000012');

  await pressButtons(user, 'Change');

  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.SIGN_IN));
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('98000 00012');
});

it.each([
  ['Terms', TERMS_URL],
  ['Privacy policy', PRIVACY_URL],
])('opens the %s page', async (name, expectedUrl) => {
  const { user, services } = await renderSignIn();

  await user.press(screen.getByRole('link', { name }));

  expect(services.links.getOpenedUrls()).toEqual([expectedUrl]);
});

it('shows why the user was signed out', async () => {
  const { store } = await renderSignIn();

  await act(() => store.dispatch(endSession(SignOutReason.SESSION_EXPIRED)));

  expect(screen.getByText(/your session ended/)).toBeOnTheScreen();
});

it('stores the chosen language', async () => {
  const { user, store } = await renderSignIn();

  await user.press(screen.getByRole('radio', { name: 'हिन्दी' }));

  expect(store.getState().preferences.language).toBe('hi');
});

it('translates an error that is already shown', async () => {
  const { user } = await renderSignIn();
  await pressButtons(user, 'Send code');
  await screen.findByText('Enter a 10-digit Indian mobile number.');

  await user.press(screen.getByRole('radio', { name: 'हिन्दी' }));

  expect(screen.getByText('10 अंकों का भारतीय मोबाइल नंबर डालें।')).toBeOnTheScreen();
});
