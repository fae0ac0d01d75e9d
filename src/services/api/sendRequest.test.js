import { HttpResponse } from 'msw';

import {
  createErrorResponse,
  createNetworkError,
  mockRoute,
} from '../../../dev/testing/mockServer';
import { getErrorMessage } from './errorMessages';
import { sendRequest } from './sendRequest';

function requestPlaces({ token = null, params } = {}) {
  return sendRequest({ url: '/places', params }, { getState: () => ({ token }) });
}

function rejectOnAbort({ signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the token as a bearer header', async () => {
  const requests = mockRoute('GET /places', {});

  await requestPlaces({ token: 'secret' });

  expect(requests[0].headers.authorization).toBe('Bearer secret');
});

it('leaves out null parameters and keeps other falsy ones', async () => {
  const requests = mockRoute('GET /places', {});

  await requestPlaces({ params: { cursor: null, lat: 0, isFree: false } });

  expect(requests[0].query).toEqual({ lat: '0', isFree: 'false' });
});

it.each([
  ['a refusal', createErrorResponse(409, 'conflict'), { code: 'conflict', isRetryable: false }],
  [
    'a busy server',
    createErrorResponse(503, 'unavailable'),
    { code: 'unavailable', isRetryable: true },
  ],
  ['no connection', createNetworkError(), { code: 'connection_failed', isRetryable: true }],
  [
    'a 502 page',
    HttpResponse.html('<h1>Bad Gateway</h1>', { status: 502 }),
    { code: 'server_unavailable', isRetryable: true },
  ],
  [
    'a 413 page',
    HttpResponse.html('<h1>Too Large</h1>', { status: 413 }),
    { code: 'content_too_large', isRetryable: false },
  ],
  [
    'a captive portal page',
    HttpResponse.html('<h1>Log in to Wi-Fi</h1>'),
    { code: 'server_unavailable', isRetryable: true },
  ],
])('classifies %s', async (description, response, expected) => {
  mockRoute('GET /places', response);

  const { error } = await requestPlaces();

  expect(error).toMatchObject(expected);
});

it('times out after 15 seconds', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(rejectOnAbort);
  jest.useFakeTimers({ now: 0 });

  const result = requestPlaces();
  await jest.runAllTimersAsync();

  expect(Date.now()).toBe(15_000);
  expect((await result).error).toMatchObject({ code: 'connection_failed', isRetryable: true });
});

it('gives an unknown error code a general message', async () => {
  mockRoute('GET /places', createErrorResponse(409, 'code_from_a_newer_server'));

  const { error } = await requestPlaces();

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
});
