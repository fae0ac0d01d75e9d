import { useForm } from 'react-hook-form';

import { getErrorMessage, getFieldErrorMessage } from '../services/api';
import { useConfirmation } from './useConfirmation';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useFeedback } from './useFeedback';
import { useFormDraft } from './useFormDraft';
import { useIdempotentRequest } from './useIdempotentRequest';

// Each error goes below the field with the same name; without one it goes above the submit button.
function setServerErrors(form, error) {
  const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  for (const [name, code] of fieldErrors) {
    const message = getFieldErrorMessage({ ...error, code });
    form.setError(name, { type: code, message }, { shouldFocus: true });
  }
  if (fieldErrors.length === 0) {
    const { code, isRetryable } = error;
    form.setError('root.server', { type: code, message: getErrorMessage(error), isRetryable });
  }
}

/**
 * Returns react-hook-form's `useForm` result, plus `submit`. Pass it to `SubmitButton`.
 *
 * @param {object} options
 * @param {object} options.defaultValues
 * @param {(values: object, idempotencyHeader: object) => Promise<object>} options.onSubmit
 *   Sends the request and rejects with an `ApiError`, as a mutation's `unwrap()` does.
 * @param {(values: object) => object[]} [options.listConfirmations] Lists the dialogs to confirm, in
 *   order, before valid `values` are sent; see `useConfirmation`.
 * @param {(response: object, values: object) => void} [options.onSuccess]
 * @param {string} [options.successMessage]
 * @param {string} [options.draftKey] Stores the values, which must be JSON, until they are saved,
 *   and asks before discarding them.
 */
export function useSubmitForm({
  defaultValues,
  onSubmit,
  listConfirmations = () => [],
  onSuccess,
  successMessage,
  draftKey,
}) {
  const form = useForm({ defaultValues, mode: 'onTouched' });
  const { isDirty, isSubmitting } = form.formState;
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useFeedback();
  const { idempotencyKey, sendIdempotently } = useIdempotentRequest(draftKey);
  const discardDraft = useFormDraft(form, { draftKey, idempotencyKey });
  const { allowRemoval } = useDiscardConfirmation({
    hasUnsavedChanges: Boolean(draftKey) && isDirty,
    onDiscard: discardDraft,
  });

  function handleSuccess(response, values) {
    form.reset(values);
    discardDraft();
    allowRemoval();
    showSuccess(successMessage);
    onSuccess?.(response, values);
  }

  function handleFailure(error) {
    // An ApiError is a plain object, so an Error instance is a defect in `onSubmit`.
    if (error instanceof Error) {
      throw error;
    }
    setServerErrors(form, error);
    showError();
  }

  async function sendValues(values) {
    for (const confirmation of listConfirmations(values)) {
      if (!(await requestConfirmation(confirmation))) {
        return;
      }
    }

    await sendIdempotently(header => onSubmit(values, header)).then(
      response => handleSuccess(response, values),
      handleFailure,
    );
  }

  async function submit() {
    if (!isSubmitting) {
      await form.handleSubmit(sendValues, () => showError())();
    }
  }

  return { ...form, submit };
}
