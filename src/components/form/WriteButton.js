import { Button } from '../ui';

/** A `Button` that runs `action`, the result of `useWriteAction`, with the endpoint's `args`. */
export function WriteButton({ action, args, disabled, ...buttonProps }) {
  return (
    <Button
      isBusy={action.isBusy}
      disabled={action.isDisabled || disabled}
      accessibilityHint={action.restriction}
      onPress={() => action.run(args)}
      {...buttonProps}
    />
  );
}
