import { useTranslation } from 'react-i18next';

import { Button, EmptyView, NavigationHeader } from '../../components/ui';
import { Routes } from '../../navigation/routes';
import { ClubAction } from '../../services/api';
import { ClubLoader } from './ClubLoader';
import { PlayerSearch, PlayerSearchPlaceholder } from './invite/PlayerSearch';
import { useCandidateSearch } from './invite/useCandidateSearch';

export function InvitePlayersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const search = useCandidateSearch(clubId);
  const title = t('common.invitePlayers');

  return (
    <ClubLoader clubId={clubId} title={title} placeholder={<PlayerSearchPlaceholder />}>
      {club => (
        <>
          <NavigationHeader title={title} />
          {club.allowedActions.includes(ClubAction.INVITE) ? (
            <PlayerSearch club={club} search={search} />
          ) : (
            <EmptyView
              illustration="shield"
              title={t('clubs.invite.notAllowedTitle')}
              message={
                club.management
                  ? t('clubs.invite.hiddenMessage')
                  : t('clubs.invite.notAllowedMessage')
              }
            >
              <Button
                label={t('clubs.join.viewClub')}
                onPress={() => navigation.popTo(Routes.CLUB_DETAIL, { clubId })}
              />
            </EmptyView>
          )}
        </>
      )}
    </ClubLoader>
  );
}
