import { useTranslation } from 'react-i18next';

import { FormPlaceholder } from '../../components/form';
import { NavigationHeader, Screen } from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { useGetChallengeDefaultsQuery } from '../../services/api';
import { CaptainsOnlyView } from './CaptainsOnlyView';
import { PostChallengeForm } from './form/PostChallengeForm';

export function PostChallengeScreen({ route }) {
  const { t } = useTranslation();
  const { fromClubId, toClub, terms } = route.params ?? {};
  const clubs = useCaptainedClubs().filter(club => club.id !== toClub?.id);
  const initialClub = clubs.find(club => club.id === fromClubId) ?? clubs[0];
  const defaultsQuery = useGetChallengeDefaultsQuery(
    { clubId: initialClub?.id },
    { skip: !initialClub },
  );
  // The form reads the last terms once, so it waits for a response instead of using stored ones.
  // They only save typing, so it also opens when they fail to load.
  const isReady = Boolean(terms ?? defaultsQuery.fulfilledTimeStamp ?? defaultsQuery.error);

  if (!initialClub || !isReady) {
    return (
      <Screen>
        <NavigationHeader title={t('common.postChallenge')} variant="close" />
        {initialClub ? <FormPlaceholder /> : <CaptainsOnlyView />}
      </Screen>
    );
  }

  return (
    <PostChallengeForm
      clubs={clubs}
      initialClub={initialClub}
      toClub={toClub}
      rematchTerms={terms}
      lastTerms={defaultsQuery.data?.lastTerms}
    />
  );
}
