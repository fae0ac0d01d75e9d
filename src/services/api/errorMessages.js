import { i18n } from '../../locales';

/**
 * Returns the user-facing text of `errors.<code>`. The error's properties fill its placeholders.
 *
 * @param {import('./errors').ApiError} error
 */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown'], { replace: error });
}

/** Like `getErrorMessage`, for the code of one refused field. */
export function getFieldErrorMessage(error) {
  return i18n.t([`errors.${error.code}`, 'errors.invalid_field'], { replace: error });
}
