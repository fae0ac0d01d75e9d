import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../components/ClubLogo';
import { ListItem } from '../../components/ui';
import { Routes } from '../../navigation/routes';
import { MatchTaskKind } from '../../services/api';
import { formatDate, formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/formatters';
import { getMatchSides } from '../../utils/matches';

const RESULT_FORM_TASK_KINDS = [MatchTaskKind.SUBMIT_RESULT, MatchTaskKind.CONFIRM_RESULT];

/** Puts the name of the user's `club`, when given, on a line below `details`. */
function formatSubtitle(t, details, club) {
  const firstLine = joinDetails(...details);
  return club ? `${firstLine}\n${t('home.pending.forClub', { club: club.name })}` : firstLine;
}

export function ChallengeAnswerItem({ challenge, isClubNamed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, fromClub, toClub, parentChallengeId, startAt, overs } = challenge;
  const details = [formatDateTime(startAt), t('cricket.overCount', { count: overs })];

  return (
    <ListItem
      leading={<ClubLogo club={fromClub} />}
      title={
        parentChallengeId
          ? t('home.pending.counter', { club: fromClub.name })
          : t('home.pending.challenge', { club: fromClub.name })
      }
      subtitle={formatSubtitle(t, details, isClubNamed && toClub)}
      onPress={() => navigation.navigate(Routes.CHALLENGE_DETAIL, { challengeId: id })}
    />
  );
}

/**
 * @param {object} props
 * @param {import('../../services/api/generated/types').MatchTask} props.task
 */
export function MatchTaskItem({ task: { kind, match, clubId }, isClubNamed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { club, opponent } = getMatchSides(match, clubId);
  const details = [
    t('cricket.matchTitles.undecided', { opponent: opponent.name }),
    formatDate(match.startAt),
  ];
  const routeName = RESULT_FORM_TASK_KINDS.includes(kind)
    ? Routes.SUBMIT_RESULT
    : Routes.MATCH_DETAIL;

  return (
    <ListItem
      leading={<ClubLogo club={opponent} />}
      title={t(`home.pending.matchTasks.${kind}`)}
      subtitle={formatSubtitle(t, details, isClubNamed && club)}
      onPress={() => navigation.navigate(routeName, { matchId: match.id })}
    />
  );
}
