import { Platform } from 'react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerSheet } from './IosPickerSheet';

/** A modal picker in IST, open while mounted. `minimumDate` limits the day, not the time. */
export function DateTimePicker({ mode, minimumDate, ...props }) {
  const PlatformPicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;

  return (
    <PlatformPicker
      {...props}
      key={mode}
      mode={mode}
      minimumDate={mode === 'date' ? minimumDate : undefined}
      timeZoneName="Asia/Kolkata"
    />
  );
}
