import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../services/api';
import { waitForRefetches } from '../store/refetchMiddleware';
import { useConfirmation } from './useConfirmation';
import { useFeedback } from './useFeedback';
import { useIdempotentRequest } from './useIdempotentRequest';
import { useWriteRestriction } from './useWriteRestriction';

/**
 * Runs a write that needs no form: `run(args)` confirms, sends, and reports the outcome.
 *
 * @param endpoint A mutation in `api.endpoints`.
 * @param {object} [options]
 * @param {object} [options.confirmation] The dialog to show first; see `useConfirmation`.
 * @param {string} [options.successMessage]
 * @param {(response: object, args: object) => void} [options.onSuccess]
 * @param {boolean} [options.isAllowedWhenSuspended]
 */
export function useWriteAction(endpoint, options = {}) {
  const { confirmation, successMessage, onSuccess, isAllowedWhenSuspended } = options;
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const { sendIdempotently } = useIdempotentRequest();
  const { showSuccess, showError } = useFeedback();
  const restriction = useWriteRestriction({ isAllowedWhenSuspended });
  const [isBusy, setIsBusy] = useState(false);

  function sendMutation(args) {
    return sendIdempotently(header =>
      dispatch(endpoint.initiate({ ...args, ...header }, { track: false })).unwrap(),
    );
  }

  async function handleSuccess(response, args) {
    showSuccess(successMessage);
    onSuccess?.(response, args);
    // Stays busy until the screen has the new data, so that the action is not offered again.
    await dispatch(waitForRefetches());
  }

  async function run(args) {
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    setIsBusy(true);
    await sendMutation(args)
      .then(
        response => handleSuccess(response, args),
        error => showError(getErrorMessage(error)),
      )
      .finally(() => setIsBusy(false));
  }

  return { run, isBusy, isDisabled: restriction !== null, restriction };
}
