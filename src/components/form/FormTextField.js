import { useController } from 'react-hook-form';

import { TextInputField } from '../ui';

/** A `TextInputField` bound to a form value. `form.setFocus(name)` focuses it. */
export function FormTextField({ control, name, rules, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <TextInputField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
