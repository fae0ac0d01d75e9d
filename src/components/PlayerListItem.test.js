import { screen } from '@testing-library/react-native';

import { createPlayerSummary, pressButtons, renderScreen } from '../../dev/testing';
import { PlayerListItem } from './PlayerListItem';

it('opens the profile of a visible player', async () => {
  const player = createPlayerSummary({ displayName: 'K. Ravi' });
  const openProfile = jest.fn();
  const { user } = await renderScreen(() => (
    <PlayerListItem player={player} onOpenProfile={openProfile} />
  ));

  await pressButtons(user, /K\. Ravi/);

  expect(openProfile).toHaveBeenCalledTimes(1);
});

it.each([
  ['anonymous', 'Hidden player'],
  ['deleted', 'Deleted player'],
])('shows visibility=%s as a static "%s" row', async (visibility, expectedName) => {
  const player = { id: 'player-id', visibility, displayName: null, role: null };

  await renderScreen(() => <PlayerListItem player={player} onOpenProfile={jest.fn()} />);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
