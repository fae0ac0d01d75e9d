import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '.';
import { ThemeProvider } from '../../../theme';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date('2027-01-17T07:00:00+05:30');
const SELECTED_DATE = new Date('2027-01-24T07:00:00+05:30');
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function TestPicker({ mode = 'date' }) {
  return (
    <ThemeProvider appearance="light" language="en">
      <DateTimePicker
        mode={mode}
        value={VALUE}
        minimumDate={VALUE}
        confirmLabel="Done"
        cancelLabel="Cancel"
        onConfirm={date => onConfirm(date)}
        onDismiss={onDismiss}
      />
    </ThemeProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('opens the dialog in IST', async () => {
    await render(<TestPicker />);

    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      mode: 'date',
      value: VALUE,
      minimumDate: VALUE,
      timeZoneName: 'Asia/Kolkata',
      positiveButton: { label: 'Done' },
      onDismiss,
    });
  });

  it('confirms the selected date', async () => {
    await render(<TestPicker />);
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

    onValueChange({}, SELECTED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('does not reopen the dialog when the parent renders', async () => {
    await render(<TestPicker />);

    await screen.rerender(<TestPicker />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', async () => {
    await render(<TestPicker mode="time" />);

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('shows the picker in IST', async () => {
    await render(<TestPicker />);

    expect(screen.getByTestId('date-time-picker')).toHaveProp('timeZoneName', 'Asia/Kolkata');
  });

  it('does not limit the time of day', async () => {
    await render(<TestPicker mode="time" />);

    expect(screen.getByTestId('date-time-picker').props.minimumDate).toBeUndefined();
  });

  it('confirms the selected date once, on the confirm button', async () => {
    await render(<TestPicker />);
    await fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, SELECTED_DATE);

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('dismisses on the cancel button', async () => {
    await render(<TestPicker />);

    await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onDismiss).toHaveBeenCalled();
  });
});
