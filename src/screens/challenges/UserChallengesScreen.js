import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChallengeCard } from '../../components/ChallengeCard';
import { PostChallengeButton } from '../../components/CreateButtons';
import { PagedList } from '../../components/query';
import { ActionBar, EmptyView, NavigationHeader, Screen, SegmentedTabs } from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Routes } from '../../navigation/routes';
import { api, ChallengeState } from '../../services/api';
import { useStyles } from '../../theme';
import { CaptainsOnlyView } from './CaptainsOnlyView';
import { ChallengeStatusBadge } from './ChallengeStatusBadge';

/** Returns a card's `title`, and the `club` whose logo it shows. */
function describeOpponent(t, { fromClub, toClub, awayClub }, captainedClubs) {
  if (!toClub) {
    return awayClub
      ? { club: awayClub, title: t('challenges.list.withClub', { club: awayClub.name }) }
      : { club: fromClub, title: t('challenges.list.toAnyClub') };
  }
  return captainedClubs.some(club => club.id === fromClub.id)
    ? { club: toClub, title: t('challenges.list.toClub', { club: toClub.name }) }
    : { club: fromClub, title: t('challenges.list.fromClub', { club: fromClub.name }) };
}

const renderRow = ({ item }) => <UserChallengeCard challenge={item} />;

export function UserChallengesScreen() {
  const { t } = useTranslation();
  const isCaptain = useCaptainedClubs().length > 0;

  return (
    <Screen>
      <NavigationHeader title={t('challenges.list.title')} />
      {isCaptain ? <ChallengeList /> : <CaptainsOnlyView />}
    </Screen>
  );
}

function ChallengeList() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [state, setState] = useState(ChallengeState.OPEN);
  const query = usePagedQuery(api.endpoints.listUserChallenges, { state });
  const stateOptions = Object.values(ChallengeState).map(value => ({
    value,
    label: t(`challenges.list.states.${value}`),
  }));

  return (
    <>
      <SegmentedTabs options={stateOptions} value={state} onChange={setState} style={styles.tabs} />
      <PagedList
        query={query}
        variant="card"
        renderItem={renderRow}
        emptyView={
          <EmptyView
            illustration="stumps"
            title={t(`challenges.list.emptyTitles.${state}`)}
            message={t(`challenges.list.emptyMessages.${state}`)}
          />
        }
      />
      {query.firstPage && (
        <ActionBar>
          <PostChallengeButton />
        </ActionBar>
      )}
    </>
  );
}

function UserChallengeCard({ challenge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { club, title } = describeOpponent(t, challenge, useCaptainedClubs());

  return (
    <ChallengeCard
      challenge={challenge}
      club={club}
      title={title}
      badge={<ChallengeStatusBadge challenge={challenge} />}
      onPress={() => navigation.navigate(Routes.CHALLENGE_DETAIL, { challengeId: challenge.id })}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    tabs: { marginBottom: spacing.md, marginHorizontal: spacing.screenMargin },
  });
