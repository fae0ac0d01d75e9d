import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createPage } from '../../dev/testing';
import { renderApp } from '../../dev/testing/renderApp';

const api = {
  'GET /discover/clubs': createPage([]),
  'GET /leaderboards/clubs': { ...createPage([]), ownRow: null },
  'GET /notifications': createPage([]),
};

it.each(['Home', 'Discover', 'Leaderboards', 'Notifications'])(
  'scrolls %s to its top when its tab is pressed again',
  async name => {
    const { user } = await renderApp({ api });
    await user.press(screen.getByRole('tab', { name }));
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await user.press(screen.getByRole('tab', { name }));

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
  },
);
