import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

// The library's component resets the open dialog whenever a callback prop changes identity.
export function AndroidPickerDialog({ mode, confirmLabel, cancelLabel, onConfirm, ...options }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      mode,
      is24Hour: false,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (event, date) => onConfirm(date),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
