import { useState } from 'react';

import { getErrorMessage } from '../services/api';
import { useFeedback } from './useFeedback';

/** Pull to refresh for `query`. Refetches in the background leave `isRefreshing` false. */
export function useQueryRefresh(query) {
  const { showError } = useFeedback();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) {
      showError(getErrorMessage(error));
    }
  }

  return { isRefreshing, onRefresh: query.isUninitialized ? undefined : refreshQuery };
}
