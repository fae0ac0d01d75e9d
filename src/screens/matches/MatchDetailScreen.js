import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroLayout, SectionHeader } from '../../components/ui';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { Routes } from '../../navigation/routes';
import { MatchAction, MatchStatus } from '../../services/api';
import { AttendeesPreview } from './detail/AttendeesPreview';
import { ClubsSection } from './detail/ClubsSection';
import { ContactSheet } from './detail/ContactSheet';
import { FixtureHero } from './detail/FixtureHero';
import { HeadToHeadSection } from './detail/HeadToHeadSection';
import { MatchCelebration } from './detail/MatchCelebration';
import { MatchFooter } from './detail/MatchFooter';
import { MatchHeader } from './detail/MatchHeader';
import { MatchPlaceholder } from './detail/MatchPlaceholder';
import { MatchVenueCard } from './detail/MatchVenueCard';
import { MatchNotices } from './detail/notices/MatchNotices';
import { ResultHero } from './detail/ResultHero';
import { SquadSection } from './detail/SquadSection';
import { TrustChangesSection } from './detail/TrustChangesSection';
import { MatchLoader } from './MatchLoader';
import { isActionAllowed } from './matchSelectors';

export function MatchDetailScreen({ route }) {
  const { matchId, isNewlyAccepted = false } = route.params;

  return (
    <MatchLoader matchId={matchId} placeholder={<MatchPlaceholder />}>
      {(match, query) => (
        <MatchOverview
          match={match}
          query={query}
          isNewlyAccepted={isNewlyAccepted && match.status === MatchStatus.SCHEDULED}
        />
      )}
    </MatchLoader>
  );
}

/** @param {{ match: import('../../services/api/generated/types').MatchResponse }} props */
function MatchOverview({ match, query, isNewlyAccepted }) {
  const navigation = useNavigation();
  const refreshProps = useQueryRefresh(query);
  const [isContactVisible, setIsContactVisible] = useState(false);
  const Hero = match.result ? ResultHero : FixtureHero;

  function openContactSheet() {
    setIsContactVisible(true);
  }

  function openClub(club) {
    navigation.push(Routes.CLUB_DETAIL, { clubId: club.id });
  }

  return (
    <>
      <HeroLayout
        header={<MatchHeader match={match} onContactPress={openContactSheet} />}
        hero={<Hero match={match} onClubPress={openClub} />}
        footer={<MatchFooter match={match} onContactPress={openContactSheet} />}
        {...refreshProps}
      >
        <MatchNotices match={match} isNewlyAccepted={isNewlyAccepted} />
        <MatchSections match={match} onClubPress={openClub} />
      </HeroLayout>
      {isActionAllowed(match, MatchAction.SHARE_PHONE) && (
        <ContactSheet
          match={match}
          isVisible={isContactVisible}
          onClose={() => setIsContactVisible(false)}
        />
      )}
      <MatchCelebration match={match} isNewlyAccepted={isNewlyAccepted} />
    </>
  );
}

function MatchSections({ match, onClubPress }) {
  const { t } = useTranslation();
  const isScheduled = match.status === MatchStatus.SCHEDULED;
  const venueCard = <MatchVenueCard schedule={match} />;

  return (
    <>
      {isScheduled && (
        <View>
          {match.ownSide?.proposal && <SectionHeader title={t('matches.detail.agreedVenue')} />}
          {venueCard}
        </View>
      )}
      {isScheduled && match.ownSide && <SquadSection match={match} />}
      {match.trustScoreChanges.length > 0 ? (
        <TrustChangesSection match={match} />
      ) : (
        <ClubsSection match={match} onClubPress={onClubPress} />
      )}
      <HeadToHeadSection match={match} />
      {match.attendees.length > 0 && <AttendeesPreview match={match} />}
      {!isScheduled && (
        <View>
          <SectionHeader title={t('challenges.terms.venue')} />
          {venueCard}
        </View>
      )}
    </>
  );
}
