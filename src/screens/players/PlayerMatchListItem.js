import { useNavigation } from '@react-navigation/native';

import { MatchListItem } from '../../components/MatchListItem';
import { Routes } from '../../navigation/routes';

/** @param {import('../../services/api/generated/types').PlayerMatch} props */
export function PlayerMatchListItem({ match, clubId }) {
  const navigation = useNavigation();

  return (
    <MatchListItem
      match={match}
      clubId={clubId}
      isClubNamed
      onPress={() => navigation.navigate(Routes.MATCH_DETAIL, { matchId: match.id })}
    />
  );
}
