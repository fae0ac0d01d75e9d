import { useTranslation } from 'react-i18next';

import { useSignedInUser } from '../hooks/useSignedInUser';
import { ViolationReason } from '../services/api';
import { formatDateTime } from '../utils/dates';
import { Banner } from './ui';

/** Says why the signed-in user is suspended or hidden. `style` applies to each banner. */
export function AccountBanners({ style }) {
  const { t } = useTranslation();
  const { suspension, hiddenReason } = useSignedInUser();

  return (
    <>
      {suspension && (
        <Banner
          tone="error"
          icon="account-cancel-outline"
          title={
            suspension.until
              ? t('accountBanners.suspension.titleUntil', {
                  until: formatDateTime(suspension.until),
                })
              : t('accountBanners.suspension.title')
          }
          message={t(
            `accountBanners.suspension.reasons.${suspension.reason ?? ViolationReason.OTHER}`,
          )}
          style={style}
        />
      )}
      {hiddenReason && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('accountBanners.hiddenProfile.title')}
          message={t(`accountBanners.hiddenProfile.reasons.${hiddenReason}`)}
          style={style}
        />
      )}
    </>
  );
}
