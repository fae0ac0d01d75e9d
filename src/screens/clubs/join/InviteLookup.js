import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/query';
import { Button, EmptyView, NavigationHeader, Screen } from '../../../components/ui';
import { isUnavailableError, useGetClubByInviteCodeQuery } from '../../../services/api';
import { ClubInvitation } from './ClubInvitation';

export function InviteLookup({ code, onEnterCode }) {
  const { t } = useTranslation();
  const query = useGetClubByInviteCodeQuery({ code });
  const header = <NavigationHeader title={t('clubs.join.title')} />;

  if (isUnavailableError(query.error)) {
    return (
      <Screen>
        {header}
        <EmptyView
          illustration="notFound"
          title={t('clubs.join.expiredTitle')}
          message={t('clubs.join.expiredMessage')}
        >
          <Button label={t('clubs.join.enterCode')} onPress={onEnterCode} />
        </EmptyView>
      </Screen>
    );
  }

  return (
    <Screen>
      <QueryView query={query} fallbackHeader={header} hasHero>
        {club => <ClubInvitation club={club} header={header} />}
      </QueryView>
    </Screen>
  );
}
