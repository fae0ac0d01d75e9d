import { abortRequests, fillField, stallRequests, tapButton } from '../steps.mjs';
import { defineScreen, OFFLINE_STATE } from './defineScreen.mjs';

const signIn = defineScreen(
  'sign-in',
  {},
  {
    empty: { expectedText: 'Enter your mobile number' },
    invalid: {
      steps: [fillField('Mobile number', '12345'), tapButton('Send code')],
      expectedText: /^Enter a 10-digit/,
    },
    sending: {
      steps: [fillField('Mobile number', '9000060000'), stallRequests(), tapButton('Send code')],
      isLoading: true,
    },
    failed: {
      steps: [fillField('Mobile number', '9000060000'), abortRequests(), tapButton('Send code')],
      expectedText: 'Retry',
    },
    offline: OFFLINE_STATE,
    'session-expired': { login: 'signedOutUser', expectedText: /^You were signed out/ },
  },
);

const requestCode = phone => [fillField('Mobile number', phone), tapButton('Send code')];
const enterCodes = (...codes) => codes.map(code => fillField('6-digit code', code));

const verifyCode = defineScreen(
  'verify-code',
  {},
  {
    empty: { steps: requestCode('9000060001'), expectedText: 'Enter the code' },
    incorrect: {
      steps: [...requestCode('9000060002'), ...enterCodes('482916')],
      expectedText: 'Code incorrect',
    },
    'locked-out': {
      steps: [...requestCode('9000060003'), ...enterCodes('482916', '482917', '482918')],
      expectedText: /^Try again in/,
    },
    failed: {
      steps: [...requestCode('9000060004'), abortRequests(), ...enterCodes('482916')],
      expectedText: 'Retry',
    },
  },
);

export const authStates = [signIn, verifyCode];
