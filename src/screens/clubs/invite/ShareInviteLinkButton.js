import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useShareInviteLink } from './useShareInviteLink';

export function ShareInviteLinkButton({ club, size }) {
  const { t } = useTranslation();
  const shareInviteLink = useShareInviteLink(club);

  return (
    <Button
      label={t('clubs.inviteLink.share')}
      icon="share-variant-outline"
      size={size}
      onPress={shareInviteLink}
    />
  );
}
