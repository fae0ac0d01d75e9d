import { useTranslation } from 'react-i18next';

import { EmptyView, ListPlaceholder, NavigationHeader } from '../../components/ui';
import { ClubAction } from '../../services/api';
import { ClubLoader } from './ClubLoader';
import { PlayerSearch } from './invite/PlayerSearch';

export function InvitePlayersScreen({ route }) {
  const { t } = useTranslation();
  const title = t('common.invitePlayers');

  return (
    <ClubLoader
      clubId={route.params.clubId}
      title={title}
      placeholder={<ListPlaceholder variant="row" />}
    >
      {club => (
        <>
          <NavigationHeader title={title} />
          {club.allowedActions.includes(ClubAction.INVITE) ? (
            <PlayerSearch club={club} />
          ) : (
            <EmptyView
              illustration="shield"
              title={t('clubs.invite.notAllowedTitle')}
              message={t('clubs.invite.notAllowedMessage')}
            />
          )}
        </>
      )}
    </ClubLoader>
  );
}
