import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryRefreshControl, QueryView } from '../../components/query';
import { NavigationHeader, Screen } from '../../components/ui';
import { VenueMapCard } from '../../components/VenueMapCard';
import { useGetChallengeQuery } from '../../services/api';
import { useStyles } from '../../theme';
import { buildVenueValue } from '../../utils/terms';
import { AuthorNote } from './detail/AuthorNote';
import { ChallengeActionBar } from './detail/ChallengeActionBar';
import { ChallengeBanner } from './detail/ChallengeBanner';
import { ChallengeHeader } from './detail/ChallengeHeader';
import { ChallengeHero } from './detail/ChallengeHero';
import { ChallengePlaceholder } from './detail/ChallengePlaceholder';
import { RelatedLinks } from './detail/RelatedLinks';
import { TermsCard } from './detail/TermsCard';

export function ChallengeDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetChallengeQuery({ challengeId: route.params.challengeId });

  return (
    <Screen>
      <QueryView
        query={query}
        fallbackHeader={<NavigationHeader title={t('challenges.detail.title')} />}
        placeholder={<ChallengePlaceholder />}
        notFoundTitle={t('challenges.detail.notFound')}
      >
        {challenge => <ChallengeContent key={challenge.id} challenge={challenge} query={query} />}
      </QueryView>
    </Screen>
  );
}

/** @param {{ challenge: import('../../services/api/generated/types').ChallengeResponse }} props */
function ChallengeContent({ challenge, query }) {
  const styles = useStyles(createStyles);
  const [selectedClubId, setSelectedClubId] = useState(null);
  const selectableClubs = challenge.actingClubs.filter(item => item.allowedActions.length > 0);
  // Undefined when the user captains no club that the challenge concerns.
  const actingClub =
    selectableClubs.find(item => item.club.id === selectedClubId) ??
    selectableClubs[0] ??
    challenge.actingClubs[0];
  const isSender = actingClub?.club.id === challenge.fromClub.id;

  return (
    <>
      <ChallengeHeader challenge={challenge} />
      <ScrollView
        refreshControl={<QueryRefreshControl query={query} />}
        contentContainerStyle={styles.content}
      >
        <ChallengeHero challenge={challenge} />
        <ChallengeBanner challenge={challenge} actingClub={actingClub} isSender={isSender} />
        <TermsCard challenge={challenge} isSender={isSender} />
        <AuthorNote challenge={challenge} />
        <RelatedLinks challenge={challenge} />
        <VenueMapCard venue={buildVenueValue(challenge)} />
      </ScrollView>
      <ChallengeActionBar
        challenge={challenge}
        actingClub={actingClub}
        isSender={isSender}
        clubs={selectableClubs.map(item => item.club)}
        onClubChange={setSelectedClubId}
      />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: {
      gap: spacing.md,
      paddingBottom: spacing.xxl,
      paddingHorizontal: spacing.screenMargin,
    },
  });
