export { FormField } from './FormField';
export { FormPlaceholder } from './FormPlaceholder';
export { FormTextField } from './FormTextField';
export { RestrictionNote } from './RestrictionNote';
export { SubmitButton } from './SubmitButton';
export { WriteButton } from './WriteButton';
