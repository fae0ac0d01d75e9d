import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { ThemeProvider } from '../../src/theme';
import { FakeDateTimePicker } from './FakeDateTimePicker';

it.each([
  ['date', '2027-01-24', '2027-01-24T05:00:00+05:30'],
  ['time', '15:30', '2027-01-17T15:30:00+05:30'],
])('changes only the IST %s', async (mode, text, expectedTimestamp) => {
  const onConfirm = jest.fn();
  const value = new Date('2027-01-17T05:00:00+05:30');
  await render(
    <ThemeProvider appearance="light" language="en">
      <FakeDateTimePicker mode={mode} value={value} confirmLabel="Done" onConfirm={onConfirm} />
    </ThemeProvider>,
  );
  await fireEvent.changeText(screen.getByLabelText(`Picker ${mode}`), text);

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date(expectedTimestamp));
});
