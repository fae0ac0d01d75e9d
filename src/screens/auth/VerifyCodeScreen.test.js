import { screen, waitFor } from '@testing-library/react-native';

import {
  createCurrentUser,
  createErrorResponse,
  createNetworkError,
  findButton,
  getButton,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { VerifyCodeScreen } from './VerifyCodeScreen';

const PHONE = '+919800000012';
const VERIFY_ROUTE = 'POST /auth/verify';
const LOCKOUT_TEXT = /Try again in \d:\d\d/;

const getCodeInput = () => screen.getByLabelText('6-digit code');

function renderVerifyCode(options) {
  const params = { phone: PHONE, resendTime: 0, isLimitReached: false };
  return renderScreen(VerifyCodeScreen, { currentUser: null, params, ...options });
}

function mockCodeRefusal(code, details) {
  return mockRoute(
    VERIFY_ROUTE,
    createErrorResponse(422, code, { fieldErrors: { code }, ...details }),
  );
}

it('signs in as soon as the sixth digit is typed', async () => {
  const requests = mockRoute(VERIFY_ROUTE, { token: 'new-token', user: createCurrentUser() });
  const { user, store } = await renderVerifyCode();

  await user.type(getCodeInput(), '482916');

  await waitFor(() => expect(store.getState().token).toBe('new-token'));
  expect(requests).toMatchObject([{ body: { phone: PHONE, code: '482916' } }]);
});

it('disables Verify for an incomplete code', async () => {
  const { user } = await renderVerifyCode();

  await user.paste(getCodeInput(), '48291');

  expect(getButton('Verify')).toBeDisabled();
});

it('shows the tries left after a wrong code', async () => {
  mockCodeRefusal('code_incorrect', { remainingAttemptCount: 2 });
  const { user } = await renderVerifyCode();

  await user.paste(getCodeInput(), '482916');

  expect(await screen.findByText('Code incorrect')).toBeOnTheScreen();
  expect(await screen.findByText('2 tries left')).toBeOnTheScreen();
});

it('disables Verify for a code that the server refused', async () => {
  mockCodeRefusal('code_incorrect', { remainingAttemptCount: 2 });
  const { user } = await renderVerifyCode();

  await user.paste(getCodeInput(), '482916');

  await screen.findByText('Code incorrect');
  expect(await screen.findByRole('button', { name: 'Verify', busy: false })).toBeDisabled();
});

it('clears the error when the wrong code is edited', async () => {
  mockCodeRefusal('code_incorrect', { remainingAttemptCount: 2 });
  const { user } = await renderVerifyCode();
  await user.paste(getCodeInput(), '482916');
  await screen.findByText('Code incorrect');

  await user.type(getCodeInput(), '7');

  expect(screen.queryByText('Code incorrect')).not.toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('7');
});

it('sends no code during the lockout that the third wrong code starts', async () => {
  const requests = mockCodeRefusal('code_incorrect', {
    remainingAttemptCount: 0,
    retryAfterSeconds: 60,
  });
  const { user } = await renderVerifyCode();
  await user.paste(getCodeInput(), '482916');
  await screen.findByText(LOCKOUT_TEXT);

  await user.paste(getCodeInput(), '111111');

  expect(getButton('Verify')).toBeDisabled();
  expect(requests).toHaveLength(1);
});

it('shows a lockout that began before the screen opened', async () => {
  mockRoute(
    VERIFY_ROUTE,
    createErrorResponse(429, 'verification_locked', { retryAfterSeconds: 45 }),
  );
  const { user } = await renderVerifyCode();

  await user.paste(getCodeInput(), '482916');

  expect(await screen.findByText(LOCKOUT_TEXT)).toBeOnTheScreen();
});

it('replaces an expired code with a new one', async () => {
  mockCodeRefusal('code_expired');
  mockRoute('POST /auth/request-code', { phone: PHONE, resendAfterSeconds: 30 });
  const { user } = await renderVerifyCode();
  await user.paste(getCodeInput(), '482916');
  await screen.findByText('That code has expired or was already used. Send a new one.');

  await pressButtons(user, 'Send a new code');

  expect(await screen.findByText(/Send a new code in 0:\d\d/)).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('');
});

it('disables the resend while offline', async () => {
  await renderVerifyCode({ isOffline: true });

  await screen.findByText('Connect to sign in');
  expect(getButton('Send a new code')).toBeDisabled();
});

it('keeps the code and offers Retry when the server is unreachable', async () => {
  mockRoute(VERIFY_ROUTE, createNetworkError());
  const { user } = await renderVerifyCode();

  await user.paste(getCodeInput(), '482916');

  expect(await findButton('Retry')).toBeEnabled();
  expect(getCodeInput()).toHaveDisplayValue('482916');
});
