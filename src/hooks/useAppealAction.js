import { useTranslation } from 'react-i18next';

import { CONTACT_URL } from '../utils/links';
import { useOpenUrl } from './useOpenUrl';

/** Returns the `Banner` props of the link with which a user appeals a hide or a suspension. */
export function useAppealAction() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl(t('common.pageFailed'));

  return { actionLabel: t('accountBanners.appeal'), onAction: () => openUrl(CONTACT_URL) };
}
