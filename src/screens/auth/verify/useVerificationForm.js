import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { getErrorMessage, useVerifyCodeMutation } from '../../../services/api';
import { startSession } from '../../../store/sessionSlice';
import { computeEndTime, useRemainingTime } from '../countdown';
import { CODE_LENGTH } from './codeInput';

/**
 * The form that exchanges a code for a session. `changeCode` submits a complete code.
 * `remainingLockoutTime` is null unless the server refuses attempts for `phone`.
 */
export function useVerificationForm(phone) {
  const dispatch = useDispatch();
  const [verifyCode, { error: lastError }] = useVerifyCodeMutation();
  const [lockoutEndTime, setLockoutEndTime] = useState(0);
  const remainingLockoutTime = useRemainingTime(lockoutEndTime);

  async function submitCode({ code }) {
    const { data, error } = await verifyCode({ body: { phone, code } });
    if (error) {
      setLockoutEndTime(computeEndTime(error.retryAfterSeconds ?? 0));
      throw error;
    }
    return data;
  }

  const form = useSubmitForm({
    defaultValues: { code: '' },
    onSubmit: submitCode,
    onSuccess: session => dispatch(startSession(session)),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const canSubmitCode = code => code.length === CODE_LENGTH && !remainingLockoutTime;

  async function changeCode(code) {
    await field.onChange(code);
    if (canSubmitCode(code)) {
      await form.submit();
    }
  }

  return {
    form,
    inputRef: field.ref,
    code: field.value,
    error: fieldState.error?.message,
    // Sending a refused code again would only use another attempt.
    canSubmit: canSubmitCode(field.value) && !fieldState.error,
    retryMessage: lastError && getErrorMessage(lastError),
    remainingAttemptCount: lastError?.remainingAttemptCount,
    remainingLockoutTime,
    changeCode,
  };
}
