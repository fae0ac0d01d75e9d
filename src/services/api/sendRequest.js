import { fetchBaseQuery } from '@reduxjs/toolkit/query/react';

import { API_URL, REQUEST_TIMEOUT_MS } from '../../config';
import { createApiError } from './errors';

function serializeParams(params) {
  const pairs = Object.entries(params)
    .filter(([, value]) => value !== null && value !== undefined)
    .flatMap(([name, value]) => [value].flat().map(item => [name, String(item)]));
  return new URLSearchParams(pairs).toString();
}

function addAuthorizationHeader(headers, { getState }) {
  const { token } = getState();
  if (token) {
    headers.set('Authorization', `Bearer ${token}`);
  }
}

const fetchFromApi = fetchBaseQuery({
  baseUrl: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: serializeParams,
  prepareHeaders: addAuthorizationHeader,
});

/** The base query of every endpoint. Each failure leaves it as an `ApiError`. */
export async function sendRequest(request, queryApi, extraOptions) {
  const { data, error, meta } = await fetchFromApi(request, queryApi, extraOptions);
  return error ? { error: createApiError(error, meta.response) } : { data };
}
