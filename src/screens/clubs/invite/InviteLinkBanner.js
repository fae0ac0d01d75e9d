import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { useShareInviteLink } from './useShareInviteLink';

export function InviteLinkBanner({ club }) {
  const { t } = useTranslation();
  const shareInviteLink = useShareInviteLink(club);

  return (
    <Banner
      icon="link-variant"
      title={t('clubs.inviteLink.title')}
      message={t('clubs.inviteLink.message')}
      actionLabel={t('common.share')}
      onAction={shareInviteLink}
    />
  );
}
