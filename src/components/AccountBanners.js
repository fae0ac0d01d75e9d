import { useTranslation } from 'react-i18next';

import { useAppealAction } from '../hooks/useAppealAction';
import { useSignedInUser } from '../hooks/useSignedInUser';
import { ViolationReason } from '../services/api';
import { formatDateTime } from '../utils/dates';
import { Banner } from './ui';

/** Says why the signed-in user is suspended or hidden. `style` applies to each banner. */
export function AccountBanners({ style }) {
  const { t } = useTranslation();
  const { suspension, hiddenReason } = useSignedInUser();
  const appealAction = useAppealAction();
  const bannerProps = { ...appealAction, style };

  return (
    <>
      {suspension && <SuspensionBanner suspension={suspension} {...bannerProps} />}
      {hiddenReason && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('accountBanners.hiddenProfile.title')}
          message={t(`accountBanners.hiddenProfile.reasons.${hiddenReason}`)}
          {...bannerProps}
        />
      )}
    </>
  );
}

function SuspensionBanner({ suspension: { until, reason }, ...bannerProps }) {
  const { t } = useTranslation();
  const title = until
    ? t('accountBanners.suspension.titleUntil', { until: formatDateTime(until) })
    : t('accountBanners.suspension.title');

  return (
    <Banner
      tone="error"
      icon="account-cancel-outline"
      title={title}
      message={t(`accountBanners.suspension.reasons.${reason ?? ViolationReason.OTHER}`)}
      {...bannerProps}
    />
  );
}
