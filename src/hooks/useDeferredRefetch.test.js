import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { mockRoute, renderScreen } from '../../dev/testing';
import { navigationRef } from '../navigation/navigationRef';
import { Routes } from '../navigation/routes';
import { useGetClubLeaderboardQuery } from '../services/api';
import { waitForRefetches } from '../store/refetchMiddleware';
import { markTagsStale } from '../store/staleTagsSlice';
import { useDeferredRefetch } from './useDeferredRefetch';

const LEADERBOARD_ROUTE = 'GET /leaderboards/clubs';

function CityScreen() {
  const { data } = useGetClubLeaderboardQuery({});
  useDeferredRefetch('leaderboards');

  return <Text>{data?.cityName}</Text>;
}

async function changeCityWhileHidden() {
  mockRoute(LEADERBOARD_ROUTE, { cityName: 'Pune' });
  const { store } = await renderScreen(CityScreen);
  await screen.findByText('Pune');
  await act(() => navigationRef.navigate(Routes.SETTINGS));
  const requests = mockRoute(LEADERBOARD_ROUTE, { cityName: 'Nashik' });
  await act(() => store.dispatch(markTagsStale(['leaderboards'])));
  await act(() => store.dispatch(waitForRefetches()));
  return requests;
}

it('sends no request while the screen is hidden', async () => {
  const requests = await changeCityWhileHidden();

  expect(requests).toEqual([]);
});

it('refetches when the screen is focused again', async () => {
  await changeCityWhileHidden();

  await act(() => navigationRef.goBack());

  expect(await screen.findByText('Nashik')).toBeOnTheScreen();
});
