import { useTranslation } from 'react-i18next';

import { EmptyView, ListPlaceholder, NavigationHeader } from '../../components/ui';
import { ClubAction } from '../../services/api';
import { ClubLoader } from './ClubLoader';
import { PlayerSearch } from './invite/PlayerSearch';
import { useCandidateSearch } from './invite/useCandidateSearch';

export function InvitePlayersScreen({ route }) {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const search = useCandidateSearch(clubId);
  const title = t('common.invitePlayers');

  return (
    <ClubLoader clubId={clubId} title={title} placeholder={<ListPlaceholder variant="row" />}>
      {club => (
        <>
          <NavigationHeader title={title} />
          {club.allowedActions.includes(ClubAction.INVITE) ? (
            <PlayerSearch club={club} search={search} />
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
