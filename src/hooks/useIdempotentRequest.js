import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

/**
 * Returns `sendIdempotently(payload, sendRequest)`, which passes an Idempotency-Key header to
 * `sendRequest`. The key is reused until the request succeeds or `payload` changes.
 */
export function useIdempotentRequest() {
  const attemptRef = useRef(null);

  return async function sendIdempotently(payload, sendRequest) {
    const fingerprint = JSON.stringify([payload]);
    if (attemptRef.current?.fingerprint !== fingerprint) {
      attemptRef.current = { fingerprint, key: nanoid() };
    }
    const response = await sendRequest({ 'Idempotency-Key': attemptRef.current.key });
    attemptRef.current = null;
    return response;
  };
}
