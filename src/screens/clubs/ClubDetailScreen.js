import { HeroLayout } from '../../components/ui';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { ClubLoader } from './ClubLoader';
import { AboutSection } from './detail/AboutSection';
import { ClubFooter, hasFooterButtons } from './detail/ClubFooter';
import { ClubHeader } from './detail/ClubHeader';
import { ClubHero } from './detail/ClubHero';
import { ClubNotices } from './detail/ClubNotices';
import { RecentMatchesSection } from './detail/RecentMatchesSection';
import { SquadPreview } from './detail/SquadPreview';
import { TrustCard } from './detail/TrustCard';

export function ClubDetailScreen({ route }) {
  return (
    <ClubLoader clubId={route.params.clubId} hasHero>
      {(club, query) => <ClubOverview club={club} query={query} />}
    </ClubLoader>
  );
}

/** @param {{ club: import('../../services/api/generated/types').ClubResponse }} props */
function ClubOverview({ club, query }) {
  const refreshProps = useQueryRefresh(query);

  return (
    <HeroLayout
      header={<ClubHeader club={club} />}
      hero={<ClubHero club={club} />}
      footer={hasFooterButtons(club) && <ClubFooter club={club} />}
      {...refreshProps}
    >
      <ClubNotices club={club} />
      {!club.isArchived && <TrustCard club={club} />}
      {club.recentMatches.length > 0 && <RecentMatchesSection club={club} />}
      {club.members.length > 0 && <SquadPreview club={club} />}
      <AboutSection club={club} />
    </HeroLayout>
  );
}
