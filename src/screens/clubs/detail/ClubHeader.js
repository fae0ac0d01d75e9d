import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, IconButton, NavigationHeader } from '../../../components/ui';
import { useShareLink } from '../../../hooks/useShareLink';
import { ClubAction } from '../../../services/api';
import { buildClubLink } from '../../../utils/links';
import { useClubMenuActions } from './useClubMenuActions';

export function ClubHeader({ club }) {
  return (
    <NavigationHeader
      actions={
        <>
          {club.allowedActions.includes(ClubAction.SHARE) && <ShareClubButton club={club} />}
          <ClubMenuButton club={club} />
        </>
      }
    />
  );
}

function ShareClubButton({ club }) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const text = club.isNew
    ? t('clubs.detail.shareText', { replace: club })
    : t('clubs.detail.shareTextWithRecord', { replace: club });

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() => shareLink({ text, link: buildClubLink(club.id) })}
    />
  );
}

function ClubMenuButton({ club }) {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const actions = useClubMenuActions(club);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenuSheet
        isVisible={isMenuVisible}
        title={club.name}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
