import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';

import {
  createNetworkError,
  createPage,
  findButton,
  mockRoute,
  renderScreen,
} from '../../../dev/testing';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { navigationRef } from '../../navigation/navigationRef';
import { Routes } from '../../navigation/routes';
import { ALL_TAGS, api } from '../../services/api';
import { PagedList } from './PagedList';

const LIST_ROUTE = 'GET /notifications';
const firstPage = createPage([{ id: 'Row 1' }], { nextCursor: 'page-2' });
const lastPage = createPage([{ id: 'Row 2' }]);

function ListScreen() {
  const query = usePagedQuery(api.endpoints.listNotifications);

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      emptyView={<Text>No rows</Text>}
    />
  );
}

function renderList(response) {
  return renderScreen(ListScreen, {
    api: { [LIST_ROUTE]: response },
    screens: { [Routes.NOTIFICATIONS]: ListScreen },
  });
}

function createTwoPageResponder(secondPage) {
  return ({ query }) => (query.cursor === firstPage.nextCursor ? secondPage : firstPage);
}

function pullToRefresh() {
  return act(() => RefreshControl.latestRef.props.onRefresh());
}

it('appends the next page at the end of the list', async () => {
  await renderList(createTwoPageResponder(lastPage));

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
  expect(screen.getByText('Row 1')).toBeOnTheScreen();
});

it('loads a failed next page on Retry', async () => {
  const { user } = await renderList(createTwoPageResponder(createNetworkError()));
  const retryButton = await findButton('Retry');
  mockRoute(LIST_ROUTE, createTwoPageResponder(lastPage));

  await user.press(retryButton);

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
});

it('loads a failed next page after a successful refetch', async () => {
  const { store } = await renderList(createTwoPageResponder(createNetworkError()));
  await findButton('Retry');
  mockRoute(LIST_ROUTE, createTwoPageResponder(lastPage));

  await act(() => store.dispatch(api.util.invalidateTags(ALL_TAGS)));

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
});

it('shows the empty view for a list without rows', async () => {
  await renderList(createPage([]));

  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

it('does not show a failed load as empty', async () => {
  await renderList(createNetworkError());

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  expect(screen.queryByText('No rows')).not.toBeOnTheScreen();
});

it('replaces the rows on pull to refresh', async () => {
  await renderList(lastPage);
  await screen.findByText('Row 2');
  mockRoute(LIST_ROUTE, createPage([{ id: 'Row 3' }]));

  await pullToRefresh();

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
});

it('keeps the rows and says why when a refresh fails', async () => {
  await renderList(lastPage);
  await screen.findByText('Row 2');
  mockRoute(LIST_ROUTE, createNetworkError());

  await pullToRefresh();

  expect(await screen.findByText(/Couldn’t reach Tappa/)).toBeOnTheScreen();
  expect(screen.getByText('Row 2')).toBeOnTheScreen();
});

it('opens offline after its tag was invalidated while it was closed', async () => {
  const { services, store } = await renderList(lastPage);
  await screen.findByText('Row 2');
  await act(() => navigationRef.goBack());
  await waitFor(() => expect(store.getState().api.queries).toEqual({}));
  await act(() => store.dispatch(api.util.invalidateTags(ALL_TAGS)));
  await act(() => services.connectivity.setOnline(false));

  await act(() => navigationRef.navigate(Routes.NOTIFICATIONS));

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
});
