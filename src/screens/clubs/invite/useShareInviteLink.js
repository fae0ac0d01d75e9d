import { useTranslation } from 'react-i18next';

import { useShareLink } from '../../../hooks/useShareLink';
import { buildInviteLink } from '../../../utils/links';
import { formatInviteCode } from './formatInviteCode';

export function useShareInviteLink({ name, locality, management: { inviteCode } }) {
  const { t } = useTranslation();
  const shareLink = useShareLink();

  return () =>
    shareLink({
      text: t('clubs.inviteLink.shareText', { name, locality, code: formatInviteCode(inviteCode) }),
      link: buildInviteLink(inviteCode),
    });
}
