import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard, SectionHeader } from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { ChallengeAnswerItem, MatchTaskItem } from './FixtureAnswerItems';
import { InviteItem, JoinRequestItem } from './MembershipAnswerItems';

const COLLAPSED_ITEM_COUNT = 3;

// Items with a deadline come first.
function renderItems({ receivedChallenges, matchTasks, invites, joinRequests }, isClubNamed) {
  return [
    ...receivedChallenges.map(challenge => (
      <ChallengeAnswerItem key={challenge.id} challenge={challenge} isClubNamed={isClubNamed} />
    )),
    ...matchTasks.map(task => (
      <MatchTaskItem key={task.match.id} task={task} isClubNamed={isClubNamed} />
    )),
    ...invites.map(({ club }) => <InviteItem key={club.id} club={club} />),
    ...joinRequests.map(({ club, player }) => (
      <JoinRequestItem
        key={`${club.id}/${player.id}`}
        club={club}
        player={player}
        isClubNamed={isClubNamed}
      />
    )),
  ];
}

export function PendingAnswers({ home }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isClubNamed = useCaptainedClubs().length > 1;
  const items = renderItems(home, isClubNamed);

  if (items.length === 0) {
    return null;
  }

  const toggleLabel = isExpanded
    ? t('home.pending.showFewer')
    : t('home.pending.showAll', { itemCount: items.length });

  return (
    <View>
      <SectionHeader
        title={t('home.pending.title')}
        actionLabel={items.length > COLLAPSED_ITEM_COUNT ? toggleLabel : undefined}
        onAction={() => setIsExpanded(!isExpanded)}
      />
      <ListCard>{isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)}</ListCard>
    </View>
  );
}
