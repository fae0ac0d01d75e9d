import { renderHook } from '@testing-library/react-native';

import { useIdempotentRequest } from './useIdempotentRequest';

async function countDistinctKeys(sendRequest, [firstPayload, secondPayload]) {
  const { result } = await renderHook(useIdempotentRequest);
  await Promise.allSettled([result.current(firstPayload, sendRequest)]);
  await Promise.allSettled([result.current(secondPayload, sendRequest)]);
  return new Set(sendRequest.mock.calls.map(([header]) => header['Idempotency-Key'])).size;
}

it('reuses the key when a failed request is sent again', async () => {
  const sendRequest = jest.fn().mockRejectedValue({ code: 'connection_failed' });

  expect(await countDistinctKeys(sendRequest, [{ overs: 20 }, { overs: 20 }])).toBe(1);
});

it('uses a new key for a changed payload', async () => {
  const sendRequest = jest.fn().mockRejectedValue({ code: 'connection_failed' });

  expect(await countDistinctKeys(sendRequest, [{ overs: 20 }, { overs: 15 }])).toBe(2);
});

it('uses a new key after a success', async () => {
  const sendRequest = jest.fn().mockResolvedValue({});

  expect(await countDistinctKeys(sendRequest, [{ overs: 20 }, { overs: 20 }])).toBe(2);
});
