import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { Routes } from '../../navigation/routes';
import { api } from '../../services/api';

/** Returns a function that opens the `match` of a write's response, without awaiting a refetch. */
export function useOpenUpdatedMatch() {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  return function openUpdatedMatch(match) {
    const params = { matchId: match.id };
    navigation.popTo(Routes.MATCH_DETAIL, params);
    dispatch(api.util.updateQueryData('getMatch', params, () => match));
  };
}
