import { Icon } from './Icon';

/** Draws a checked state. The enclosing control carries the role and `aria-checked`. */
export function CheckMark({ isChecked }) {
  return isChecked ? (
    <Icon name="check-circle" size="lg" color="primary" />
  ) : (
    <Icon name="circle-outline" size="lg" color="onSurfaceMuted" />
  );
}
