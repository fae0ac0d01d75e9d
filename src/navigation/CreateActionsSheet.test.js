import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import {
  createClubSummary,
  createCurrentUser,
  getCurrentRoute,
  pressButtons,
  renderScreen,
} from '../../dev/testing';
import { CreateActionsSheet } from './CreateActionsSheet';
import { Routes } from './routes';

const ownedClub = { role: 'owner', club: createClubSummary({ name: 'Riverside XI' }) };
const captainedClub = { role: 'captain', club: createClubSummary({ name: 'Deccan CC' }) };
const joinedClub = { role: 'player', club: createClubSummary({ name: 'Wakad Wolves' }) };

function SheetScreen() {
  const [isVisible, setIsVisible] = useState(true);

  return <CreateActionsSheet isVisible={isVisible} onClose={() => setIsVisible(false)} />;
}

function renderSheet({ clubs, isOffline }) {
  return renderScreen(SheetScreen, { currentUser: createCurrentUser({ clubs }), isOffline });
}

it('opens Post challenge for a captain', async () => {
  const { user } = await renderSheet({ clubs: [captainedClub] });

  await pressButtons(user, 'Post challenge');

  expect(getCurrentRoute().name).toBe(Routes.POST_CHALLENGE);
});

it('disables Post challenge for a user who captains no club', async () => {
  await renderSheet({ clubs: [joinedClub] });

  expect(screen.getByRole('button', { name: 'Post challenge', disabled: true })).toHaveTextContent(
    /For captains/,
  );
});

it('disables Post challenge offline', async () => {
  await renderSheet({ clubs: [ownedClub], isOffline: true });

  expect(screen.getByRole('button', { name: 'Post challenge' })).toBeDisabled();
  expect(screen.getByText('Connect to post')).toBeOnTheScreen();
});

it('opens Invite players for the only captained club', async () => {
  const { user } = await renderSheet({ clubs: [joinedClub, ownedClub] });

  await pressButtons(user, 'Invite players');

  expect(getCurrentRoute()).toEqual({
    name: Routes.INVITE_PLAYERS,
    params: { clubId: ownedClub.club.id },
  });
});

it('opens Invite players for the club selected among several', async () => {
  const { user } = await renderSheet({ clubs: [ownedClub, captainedClub] });
  await pressButtons(user, 'Invite players');

  await pressButtons(user, /Deccan CC/);

  expect(getCurrentRoute()).toEqual({
    name: Routes.INVITE_PLAYERS,
    params: { clubId: captainedClub.club.id },
  });
});
