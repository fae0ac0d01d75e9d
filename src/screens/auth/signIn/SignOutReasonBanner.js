import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/ui';
import { selectSignOutReason } from '../../../store/sessionSlice';

export function SignOutReasonBanner() {
  const { t } = useTranslation();
  const reason = useSelector(selectSignOutReason);

  return reason ? <Banner message={t(`signOutReasons.${reason}`)} /> : null;
}
