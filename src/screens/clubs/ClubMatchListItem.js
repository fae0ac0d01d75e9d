import { useNavigation } from '@react-navigation/native';

import { MatchListItem } from '../../components/MatchListItem';
import { Routes } from '../../navigation/routes';

export function ClubMatchListItem({ match, clubId }) {
  const navigation = useNavigation();

  return (
    <MatchListItem
      match={match}
      clubId={clubId}
      variant="logo"
      onPress={() => navigation.navigate(Routes.MATCH_DETAIL, { matchId: match.id })}
    />
  );
}
