import { useController } from 'react-hook-form';

/** Binds the component `as`, which takes `value`, `onChange` and `error`, to a form value. */
export function FormField({ as: Field, control, name, rules, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Field
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
