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
  },
);

const requestCode = [fillUnusedPhone(), tapButton('Send code')];
const enterCodes = (...codes) => codes.map(code => fillField('6-digit code', code));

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
    failed: {
      steps: [...requestCode, abortRequests(), ...enterCodes('482916')],
      expectedText: 'Retry',
    },
  },
);

export const authStates = [signIn, verifyCode];
