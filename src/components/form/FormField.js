import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { useScrollToField } from '../ui';

/** Binds the component `as`, which takes `value`, `onChange` and `error`, to a form value. */
export function FormField({ as: Field, control, name, rules, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const scrollToField = useScrollToField();
  const viewRef = useRef(null);

  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(field.ref, () => ({
    focus() {
      Keyboard.dismiss();
      scrollToField?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef}>
      <Field
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        {...fieldProps}
      />
    </View>
  );
}
