import { WriteButton } from '../../../components/form';
import { useMatchWriteAction } from './useMatchWriteAction';

/** Runs a captain's `action`; see `useMatchWriteAction`. Remaining props go to `Button`. */
export function MatchActionButton({ match, action, textKey, size = 'small', ...buttonProps }) {
  const writeAction = useMatchWriteAction(match, action, textKey);

  return (
    <WriteButton action={writeAction} label={writeAction.label} size={size} {...buttonProps} />
  );
}
