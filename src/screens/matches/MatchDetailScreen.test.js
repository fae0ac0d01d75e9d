import { screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  createPlayerSummary,
  getCurrentRoute,
  pressButtons,
} from '../../../dev/testing';
import {
  createCompletedMatch,
  createMatch,
  createResult,
  OPPONENT,
  OWN_CLUB,
} from '../../../dev/testing/matchFactories';
import { renderMatchScreen } from '../../../dev/testing/renderMatchScreen';
import { Routes } from '../../navigation/routes';
import { buildMatchLink } from '../../utils/links';
import { MatchDetailScreen } from './MatchDetailScreen';

it('says when the match does not exist', async () => {
  await renderMatchScreen(MatchDetailScreen, createMatch(), {
    api: { 'GET /matches/:matchId': createErrorResponse(404, 'not_found') },
  });

  expect(await screen.findByText('This match isn’t available')).toBeOnTheScreen();
});

describe('scheduled match', () => {
  it('shows an outsider the terms without the squad or the menu', async () => {
    await renderMatchScreen(MatchDetailScreen, createMatch({ ownSide: null, entryFeeInr: 0 }));

    expect(await screen.findByText('Free')).toBeOnTheScreen();
    expect(screen.queryByText('Your squad')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More options' })).not.toBeOnTheScreen();
  });

  it('shows the distance from the device to the venue', async () => {
    await renderMatchScreen(MatchDetailScreen, createMatch());

    expect(await screen.findByText(/2\.3\skm/)).toBeOnTheScreen();
  });

  it('opens directions to the venue', async () => {
    const { user, services } = await renderMatchScreen(MatchDetailScreen, createMatch());

    await pressButtons(user, 'Directions');

    expect(services.links.getOpenedUrls()).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=18.4897,73.8203',
    ]);
  });

  it('opens a club from the row with its trust score', async () => {
    const { user } = await renderMatchScreen(MatchDetailScreen, createMatch());

    await pressButtons(user, /Kothrud Kings.*78/);

    expect(getCurrentRoute()).toEqual({
      name: Routes.CLUB_DETAIL,
      params: { clubId: OPPONENT.id },
    });
  });

  it('shares every term, followed by the link', async () => {
    const match = createMatch();
    const { user, services } = await renderMatchScreen(MatchDetailScreen, match);

    await pressButtons(user, 'Share match');

    expect(services.share.getShares()[0].message.split('\n')).toEqual([
      'Match on: Riverside XI vs Kothrud Kings',
      expect.stringMatching(/^Sun\s17\sJan, 7:00\sam$/),
      '20 overs · Tennis ball',
      'Venue: Pandit Farms Ground',
      'Entry per team: ₹500',
      buildMatchLink(match.id),
    ]);
  });

  it('offers to tell the other captain after an acceptance', async () => {
    const { user, services } = await renderMatchScreen(MatchDetailScreen, createMatch(), {
      params: { isNewlyAccepted: true },
    });

    await pressButtons(user, 'Message their captain');

    expect(services.share.getShares()[0].message).toContain('We’ve accepted.');
  });
});

describe('completed match', () => {
  const trustScoreChanges = [
    { clubId: OPPONENT.id, trustScore: 87, difference: -1 },
    { clubId: OWN_CLUB.id, trustScore: 81, difference: 2 },
  ];

  it.each([
    ['Kothrud Kings won', OPPONENT.id],
    ['Match drawn', null],
  ])('has the headline "%s"', async (expectedHeadline, winnerClubId) => {
    const match = createCompletedMatch({ result: createResult({ winnerClubId }) });

    await renderMatchScreen(MatchDetailScreen, match);

    expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
  });

  it('shows markup in the name of the winner as text', async () => {
    const match = createCompletedMatch({ homeClub: { ...OWN_CLUB, name: '<b>A&B</b> {{XI}}' } });

    await renderMatchScreen(MatchDetailScreen, match);

    expect(await screen.findByText('<b>A&B</b> {{XI}} won')).toBeOnTheScreen();
  });

  it('shows how each trust score changed', async () => {
    await renderMatchScreen(MatchDetailScreen, createCompletedMatch({ trustScoreChanges }));

    expect(await screen.findByLabelText('Riverside XI · 81 · +2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Kothrud Kings · 87 · −1')).toBeOnTheScreen();
  });

  it('shows "New" instead of the score of a new club', async () => {
    const homeClub = { ...OWN_CLUB, isNew: true };

    await renderMatchScreen(
      MatchDetailScreen,
      createCompletedMatch({ homeClub, trustScoreChanges }),
    );

    expect(await screen.findByLabelText('Riverside XI · New')).toBeOnTheScreen();
  });

  it('shows the head-to-head record', async () => {
    const headToHead = { homeWins: 3, awayWins: 1, draws: 2 };

    await renderMatchScreen(MatchDetailScreen, createCompletedMatch({ headToHead }));

    expect(await screen.findByLabelText('Riverside XI: 3 wins')).toBeOnTheScreen();
    expect(screen.getByLabelText('Kothrud Kings: 1 win')).toBeOnTheScreen();
    expect(screen.getByText('2 draws')).toBeOnTheScreen();
  });

  it('opens the list of who played', async () => {
    const match = createCompletedMatch({
      attendees: [{ player: createPlayerSummary(), clubId: OWN_CLUB.id }],
    });
    const { user } = await renderMatchScreen(MatchDetailScreen, match);

    await pressButtons(user, 'See all');

    expect(getCurrentRoute()).toEqual({
      name: Routes.MATCH_PLAYERS,
      params: { matchId: match.id },
    });
  });

  it('shares the result as an image with the scores as text', async () => {
    const { user, services } = await renderMatchScreen(MatchDetailScreen, createCompletedMatch());

    await pressButtons(user, 'Share result', 'Share image');

    const expectedText = 'Riverside XI won\nRiverside XI 158/8\nKothrud Kings 153/10';
    await waitFor(() =>
      expect(services.share.getShares()).toEqual([
        { type: 'image', message: expect.stringContaining(expectedText) },
      ]),
    );
  });

  it('opens Post challenge with the same opponent and terms for a rematch', async () => {
    const match = createCompletedMatch({ allowedActions: ['rematch'] });
    const { user } = await renderMatchScreen(MatchDetailScreen, match);

    await pressButtons(user, 'Rematch');

    expect(getCurrentRoute()).toMatchObject({
      name: Routes.POST_CHALLENGE,
      params: {
        fromClubId: OWN_CLUB.id,
        toClub: OPPONENT,
        terms: { overs: 20, venueName: 'Pandit Farms Ground', entryFeeInr: 500 },
      },
    });
  });
});
