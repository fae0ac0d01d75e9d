import { act, renderHook } from '@testing-library/react-native';

import { useConfirmation } from '../../hooks/useConfirmation';
import '../../locales';
import { ThemeProvider } from '../../theme';
import { ConfirmationProvider } from './ConfirmationProvider';

function Providers({ children }) {
  return (
    <ThemeProvider appearance="light" language="en">
      <ConfirmationProvider>{children}</ConfirmationProvider>
    </ThemeProvider>
  );
}

it('cancels a request that a newer one replaces', async () => {
  const onAnswer = jest.fn();
  const { result } = await renderHook(useConfirmation, { wrapper: Providers });
  await act(() => {
    result.current({ title: 'Retry the photo?', confirmLabel: 'Retry' }).then(onAnswer);
  });

  await act(() => {
    result.current({ title: 'Allow reminders?', confirmLabel: 'Allow' });
  });

  expect(onAnswer).toHaveBeenCalledWith(false);
});
