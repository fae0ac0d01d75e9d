import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../utils/dates';
import { useIsOffline } from './useIsOffline';
import { useSignedInUser } from './useSignedInUser';

/** Returns the user-facing reason why writes are disabled, or null when they are allowed. */
export function useWriteRestriction({ isAllowedWhenSuspended = false } = {}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const user = useSignedInUser();
  const suspension = user?.suspension;

  if (suspension && !isAllowedWhenSuspended) {
    return suspension.until
      ? t('writeRestriction.suspendedUntil', { until: formatDateTime(suspension.until) })
      : t('errors.account_suspended');
  }
  if (isOffline) {
    return user ? t('writeRestriction.offline') : t('writeRestriction.offlineSignIn');
  }
  return null;
}
