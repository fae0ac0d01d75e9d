import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

/**
 * Returns `sendIdempotently(payload, sendRequest)`, which passes an Idempotency-Key header to
 * `sendRequest`. A key from `createKey` is reused until the request succeeds or `payload` changes.
 */
export function useIdempotentRequest(createKey = nanoid) {
  const attemptRef = useRef(null);

  return async function sendIdempotently(payload, sendRequest) {
    const fingerprint = JSON.stringify([payload]);
    if (attemptRef.current?.fingerprint !== fingerprint) {
      attemptRef.current = { fingerprint, key: createKey() };
    }
    const response = await sendRequest({ 'Idempotency-Key': attemptRef.current.key });
    attemptRef.current = null;
    return response;
  };
}
