import { act, renderHook } from '@testing-library/react-native';

import { useCurrentTime } from './useCurrentTime';

afterEach(() => jest.useRealTimers());

it('advances once per interval', async () => {
  jest.useFakeTimers({ now: 0 });
  const { result } = await renderHook(() => useCurrentTime(1000));

  await act(() => jest.advanceTimersByTime(2500));

  expect(result.current).toBe(2000);
});
