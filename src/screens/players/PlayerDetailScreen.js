import { useTranslation } from 'react-i18next';

import { AccountBanners } from '../../components/AccountBanners';
import { QueryView } from '../../components/query';
import { HeroLayout, NavigationHeader, Screen } from '../../components/ui';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { PlayerAction, useGetPlayerQuery } from '../../services/api';
import { AchievementsSection } from './detail/AchievementsSection';
import { ClubsSection } from './detail/ClubsSection';
import { InviteToClubButton } from './detail/InviteToClubButton';
import { MatchHistorySection } from './detail/MatchHistorySection';
import { PlayerHeader } from './detail/PlayerHeader';
import { PlayerHero } from './detail/PlayerHero';
import { StyleCards } from './detail/StyleCards';

export function PlayerDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetPlayerQuery({ playerId: route.params.playerId });

  return (
    <Screen>
      <QueryView
        query={query}
        fallbackHeader={<NavigationHeader />}
        hasHero
        notFoundTitle={t('players.detail.notFound')}
      >
        {player => <PlayerOverview player={player} query={query} />}
      </QueryView>
    </Screen>
  );
}

/** @param {{ player: import('../../services/api/generated/types').PlayerResponse }} props */
function PlayerOverview({ player, query }) {
  const refreshProps = useQueryRefresh(query);
  const { achievements, allowedActions } = player;
  const isOwnProfile = allowedActions.includes(PlayerAction.EDIT);

  return (
    <HeroLayout
      header={<PlayerHeader player={player} isOwnProfile={isOwnProfile} />}
      hero={<PlayerHero player={player} />}
      footer={player.inviteOptions.length > 0 && <InviteToClubButton player={player} />}
      {...refreshProps}
    >
      {isOwnProfile && <AccountBanners />}
      <StyleCards player={player} />
      {(achievements.length > 0 || isOwnProfile) && (
        <AchievementsSection achievements={achievements} />
      )}
      <ClubsSection memberships={player.clubs} isOwnProfile={isOwnProfile} />
      <MatchHistorySection player={player} />
    </HeroLayout>
  );
}
