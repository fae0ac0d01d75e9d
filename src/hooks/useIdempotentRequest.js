import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { selectDraft } from '../store/draftsSlice';

// The server had already saved other values under the key.
const KEY_REUSED_ERROR_CODE = 'idempotency_key_reused';

/**
 * `sendIdempotently(sendRequest)` passes an Idempotency-Key header to `sendRequest`. A failed
 * request may have been saved, so the key changes only once the server says that it has used it.
 *
 * @param {string} [draftKey] Continues with the key of this stored draft, if there is one.
 */
export function useIdempotentRequest(draftKey) {
  const store = useStore();
  const [idempotencyKey, setIdempotencyKey] = useState(
    () => selectDraft(store.getState(), draftKey)?.idempotencyKey ?? nanoid(),
  );

  async function sendIdempotently(sendRequest) {
    try {
      const response = await sendRequest({ 'Idempotency-Key': idempotencyKey });
      setIdempotencyKey(nanoid());
      return response;
    } catch (error) {
      if (error.code === KEY_REUSED_ERROR_CODE) {
        setIdempotencyKey(nanoid());
      }
      throw error;
    }
  }

  return { idempotencyKey, sendIdempotently };
}
