import { act, render, screen } from '@testing-library/react-native';

import '../../locales';
import { ThemeProvider } from '../../theme';
import { LoadingView } from './LoadingView';

beforeEach(() => jest.useFakeTimers());

it.each([
  [1999, 0],
  [2000, 1],
])('after %d ms shows %d spinners', async (elapsedMs, expectedCount) => {
  await render(
    <ThemeProvider appearance="light" language="en">
      <LoadingView />
    </ThemeProvider>,
  );

  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByLabelText('Loading')).toHaveLength(expectedCount);
});
