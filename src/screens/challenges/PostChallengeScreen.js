import { useTranslation } from 'react-i18next';

import { FormPlaceholder } from '../../components/form';
import { LoadingView } from '../../components/query';
import { NavigationHeader, Screen } from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { CaptainsOnlyView } from './CaptainsOnlyView';
import { PostChallengeForm } from './form/PostChallengeForm';
import { useLastTerms } from './form/useLastTerms';

export function PostChallengeScreen({ route }) {
  const { t } = useTranslation();
  const { fromClubId, toClub, terms, preferredStartAt } = route.params ?? {};
  const clubs = useCaptainedClubs().filter(club => club.id !== toClub?.id);
  const initialClub = clubs.find(club => club.id === fromClubId) ?? clubs[0];
  const { lastTerms, isReady } = useLastTerms(initialClub?.id);
  const isLoading = !terms && !isReady;

  if (!initialClub || isLoading) {
    return (
      <Screen>
        <NavigationHeader title={t('common.postChallenge')} variant="close" />
        {initialClub ? (
          <LoadingView>
            <FormPlaceholder />
          </LoadingView>
        ) : (
          <CaptainsOnlyView />
        )}
      </Screen>
    );
  }

  return (
    <PostChallengeForm
      clubs={clubs}
      initialClub={initialClub}
      toClub={toClub}
      terms={terms}
      lastTerms={lastTerms}
      preferredStartAt={preferredStartAt}
    />
  );
}
