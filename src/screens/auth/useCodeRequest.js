import { useRequestCodeMutation } from '../../services/api';
import { computeEndTime } from './countdown';

const CODE_LIMIT_REACHED = 'code_limit_reached';
// After these refusals the previous code can still be valid, so the user may enter it.
const SENDING_LIMIT_CODES = ['resend_too_soon', CODE_LIMIT_REACHED];

/** `sendCode(phone)` resolves to the params of `Routes.VERIFY_CODE` or rejects with an ApiError. */
export function useCodeRequest() {
  const [requestCode, { isLoading, error: lastError }] = useRequestCodeMutation();

  async function sendCode(phone) {
    const { data, error } = await requestCode({ body: { phone } });
    if (error && !SENDING_LIMIT_CODES.includes(error.code)) {
      throw error;
    }
    return {
      phone,
      resendTime: computeEndTime(error ? error.retryAfterSeconds : data.resendAfterSeconds),
      isLimitReached: error?.code === CODE_LIMIT_REACHED,
    };
  }

  return { sendCode, isSending: isLoading, lastError };
}
