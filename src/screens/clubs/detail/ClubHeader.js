import { useTranslation } from 'react-i18next';

import {
  IconButton,
  MoreOptionsButton,
  NavigationHeader,
  useIsHeroCollapsed,
} from '../../../components/ui';
import { useShareLink } from '../../../hooks/useShareLink';
import { ClubAction } from '../../../services/api';
import { buildClubLink } from '../../../utils/links';
import { useClubMenuActions } from './useClubMenuActions';

export function ClubHeader({ club }) {
  const menuActions = useClubMenuActions(club);
  const isHeroCollapsed = useIsHeroCollapsed();

  return (
    <NavigationHeader
      title={isHeroCollapsed ? club.name : null}
      actions={
        <>
          {club.allowedActions.includes(ClubAction.SHARE) && <ShareClubButton club={club} />}
          <MoreOptionsButton title={club.name} actions={menuActions} />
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
