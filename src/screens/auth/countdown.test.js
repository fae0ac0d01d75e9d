import { act, renderHook } from '@testing-library/react-native';

import { computeEndTime, useRemainingTime } from './countdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [0, '1:00'],
  [51_000, '0:09'],
  [60_000, null],
])('after %i ms of a 60 s countdown returns %j', async (elapsedMs, expectedTime) => {
  const endTime = computeEndTime(60);
  const { result } = await renderHook(() => useRemainingTime(endTime));

  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedTime);
});
