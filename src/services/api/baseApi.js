import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './sendRequest';

/** The API without endpoints. `generated/endpoints.js` injects them. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  // The default holds back every invalidation until the slowest pending request has settled.
  invalidationBehavior: 'immediately',
});
