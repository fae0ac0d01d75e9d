import { abortRequests, fillField, fillUnusedPhone, stallRequests, tapButton } from '../steps.mjs';
import { defineScreen, OFFLINE_STATE } from './defineScreen.mjs';

const signIn = defineScreen(
  'sign-in',
  {},
  {
    empty: { expectedText: 'Enter your mobile number' },
    invalid: {
      hasEventText: true,
      steps: [fillField('Mobile number', '12345'), tapButton('Send code')],
      expectedText: /^Enter a 10-digit/,
    },
    sending: {
      steps: [fillUnusedPhone(), stallRequests(), tapButton('Send code')],
      isLoading: true,
    },
    failed: {
      steps: [fillUnusedPhone(), abortRequests(), tapButton('Send code')],
      expectedText: 'Retry',
    },
    offline: OFFLINE_STATE,
    'session-expired': { login: 'signedOutUser', expectedText: /^You were signed out/ },
    'account-deleted': {
      login: 'playerToDelete',
      route: 'DeleteAccount',
      steps: [fillField('Type DELETE to confirm', 'DELETE'), tapButton('Delete my account')],
      expectedText: 'Your account has been deleted.',
    },
  },
);

const requestCode = [fillUnusedPhone(), tapButton('Send code')];
const enterCodes = (...codes) => codes.map(code => fillField('6-digit code', code));

// The server has sent no code to this number.
const RESEND_STATE = {
  route: 'VerifyCode',
  getParams: () => ({ phone: '+919000099999', resendTime: 0 }),
};

function refuseCodeRequest(route) {
  return route.fulfill({
    status: 429,
    json: { code: 'code_limit_reached', retryAfterSeconds: 1500 },
  });
}

const verifyCode = defineScreen(
  'verify-code',
  {},
  {
    empty: { steps: requestCode, expectedText: 'Enter the code' },
    incorrect: {
      hasEventText: true,
      steps: [...requestCode, ...enterCodes('482916')],
      expectedText: 'Code incorrect',
    },
    'locked-out': {
      hasEventText: true,
      steps: [...requestCode, ...enterCodes('482916', '482917', '482918')],
      expectedText: /^Try again in/,
    },
    resend: { ...RESEND_STATE, expectedText: 'Send a new code' },
    expired: {
      ...RESEND_STATE,
      hasEventText: true,
      steps: enterCodes('482916'),
      expectedText: /^That code has expired/,
    },
    'limit-reached': {
      handleRequest: refuseCodeRequest,
      steps: requestCode,
      expectedText: /^That’s too many codes/,
    },
    verifying: {
      steps: [...requestCode, stallRequests(), ...enterCodes('482916')],
      isLoading: true,
    },
    offline: { ...RESEND_STATE, ...OFFLINE_STATE },
    failed: {
      steps: [...requestCode, abortRequests(), ...enterCodes('482916')],
      expectedText: 'Retry',
    },
  },
);

export const authStates = [signIn, verifyCode];
