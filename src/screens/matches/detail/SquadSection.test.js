import { screen } from '@testing-library/react-native';

import {
  createCurrentUser,
  createPlayerSummary,
  findButton,
  getCurrentRoute,
  pressButtons,
} from '../../../../dev/testing';
import {
  createMatch,
  createOwnSide,
  createSquadPlayer,
} from '../../../../dev/testing/matchFactories';
import { mockMatchWrite, renderMatchScreen } from '../../../../dev/testing/renderMatchScreen';
import { Routes } from '../../../navigation/routes';
import { MatchDetailScreen } from '../MatchDetailScreen';

const unansweredPlayer = createSquadPlayer('Nikhil Pawar');
const markedPlayer = createSquadPlayer('Joel D’Souza', {
  available: false,
  isMarkedByCaptain: true,
});
const squad = [
  createSquadPlayer('Faizan Shaikh', { available: true }),
  createSquadPlayer('Arjun Kale', { available: true }),
  markedPlayer,
  unansweredPlayer,
];

describe('captain', () => {
  const match = createMatch({
    ownSide: createOwnSide({ squad }),
    allowedActions: ['mark_availability', 'remind_squad'],
  });

  it('sees the answers counted', async () => {
    await renderMatchScreen(MatchDetailScreen, match);

    expect(await screen.findByText('2 playing')).toBeOnTheScreen();
    expect(screen.getByText('1 not playing')).toBeOnTheScreen();
    expect(screen.getByText('1 not answered')).toBeOnTheScreen();
  });

  it('marks a player available', async () => {
    const requests = mockMatchWrite(match, `PUT /availability/${unansweredPlayer.player.id}`, {
      ownSide: createOwnSide({ squad: [{ ...unansweredPlayer, available: true }] }),
    });
    const { user } = await renderMatchScreen(MatchDetailScreen, match);

    await user.press(await screen.findByRole('checkbox', { name: /Nikhil Pawar/ }));

    expect(
      await screen.findByRole('checkbox', { name: /Nikhil Pawar/, checked: true, disabled: false }),
    ).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ available: true });
  });

  it('can mark an anonymous player', async () => {
    const player = createPlayerSummary({ visibility: 'anonymous', displayName: null, role: null });
    const ownSide = createOwnSide({ squad: [{ ...unansweredPlayer, player }] });

    await renderMatchScreen(MatchDetailScreen, { ...match, ownSide });

    expect(await screen.findByRole('checkbox', { name: /Hidden player/ })).toBeEnabled();
  });

  it('opens Invite players from a squad of fewer than 11', async () => {
    const { user } = await renderMatchScreen(MatchDetailScreen, match);

    await pressButtons(user, /Invite players/);

    expect(getCurrentRoute()).toEqual({
      name: Routes.INVITE_PLAYERS,
      params: { clubId: match.ownSide.clubId },
    });
  });

  it('can remind the squad only once', async () => {
    mockMatchWrite(match, 'POST /remind', {
      ownSide: createOwnSide({ squad, nextReminderAt: '2027-01-16T06:00:00Z' }),
    });
    const { user } = await renderMatchScreen(MatchDetailScreen, match);

    await pressButtons(user, 'Remind');

    expect(await screen.findByText('Reminded')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remind' })).not.toBeOnTheScreen();
  });
});

describe('member', () => {
  it('answers in one tap', async () => {
    const ownSide = createOwnSide({ squad, isCaptain: false });
    const match = createMatch({ ownSide, allowedActions: ['answer_availability'] });
    const requests = mockMatchWrite(match, 'PUT /availability', {
      ownSide: { ...ownSide, available: true },
    });
    const { user } = await renderMatchScreen(MatchDetailScreen, match);

    await pressButtons(user, 'I’m in');

    expect(await findButton('Change')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ available: true });
  });

  it('cannot change the captain’s mark', async () => {
    const match = createMatch({
      ownSide: createOwnSide({ squad, isCaptain: false, available: false }),
    });

    await renderMatchScreen(MatchDetailScreen, match, {
      currentUser: createCurrentUser({ id: markedPlayer.player.id }),
    });

    expect(await screen.findByText(/Your captain set this/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change' })).not.toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });
});
