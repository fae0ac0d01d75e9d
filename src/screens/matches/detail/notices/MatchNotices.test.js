import { screen } from '@testing-library/react-native';

import { getButton } from '../../../../../dev/testing';
import {
  createMatch,
  createMatchAwaitingResult,
  createNoShowClaim,
  createOwnSide,
  createProposal,
  createSubmission,
  OPPONENT,
  OWN_CLUB,
} from '../../../../../dev/testing/matchFactories';
import { renderMatchScreen } from '../../../../../dev/testing/renderMatchScreen';
import { MatchDetailScreen } from '../../MatchDetailScreen';

it.each([
  ['early_cancellation', 'Kothrud Kings cancelled'],
  ['late_cancellation', 'Kothrud Kings cancelled late'],
  ['no_show', 'Kothrud Kings didn’t turn up'],
  ['club_archived', 'Kothrud Kings was archived'],
])('explains a match cancelled with endReason=%s', async (endReason, expectedTitle) => {
  const match = createMatch({ status: 'cancelled', endReason, cancelledByClubId: OPPONENT.id });

  await renderMatchScreen(MatchDetailScreen, match);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it.each([
  ['called_off', 'Called off by both captains'],
  ['no_result', 'No result was sent'],
  ['dispute_expired', 'The dispute wasn’t settled'],
  ['dispute_abandoned', 'Abandoned by a moderator'],
])('explains a match abandoned with endReason=%s', async (endReason, expectedTitle) => {
  const match = createMatch({ status: 'abandoned', endReason, ownSide: null });

  await renderMatchScreen(MatchDetailScreen, match);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it.each([
  ['The result is due', 'Submit result', []],
  ['Waiting for Kothrud Kings to confirm', 'Edit result', [createSubmission(OWN_CLUB)]],
  ['Kothrud Kings sent the result', 'Confirm result', [createSubmission(OPPONENT)]],
])('pairs "%s" with the button "%s"', async (expectedTitle, expectedButton, submissions) => {
  const match = createMatchAwaitingResult({ ownSide: createOwnSide({ submissions }) });

  await renderMatchScreen(MatchDetailScreen, match);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(getButton(expectedButton)).toBeEnabled();
});

it('marks only the rows that differ in a dispute', async () => {
  const ownSide = createOwnSide({
    submissions: [createSubmission(OPPONENT, { homeRuns: 155 }), createSubmission(OWN_CLUB)],
    differingFields: ['home_runs'],
  });
  const match = createMatchAwaitingResult({
    status: 'disputed',
    disputeReason: 'results_differ',
    ownSide,
  });

  await renderMatchScreen(MatchDetailScreen, match);

  expect(
    await screen.findByLabelText('Riverside XI · 158/8 · 155/8 · Different'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Kothrud Kings · 153/10 · 153/10')).toBeOnTheScreen();
});

it('gives an outsider the deadline of a dispute', async () => {
  const match = createMatchAwaitingResult({
    status: 'disputed',
    disputeReason: 'result_unconfirmed',
    ownSide: null,
    allowedActions: [],
  });

  await renderMatchScreen(MatchDetailScreen, match);

  expect(await screen.findByText(/isn’t settled by Sun 24 Jan, 9:00 am/)).toBeOnTheScreen();
});

it('says when a no-show claim was denied', async () => {
  const ownSide = createOwnSide({ noShowClaim: createNoShowClaim(OWN_CLUB, { isDenied: true }) });
  const match = createMatchAwaitingResult({
    status: 'disputed',
    disputeReason: 'no_show_claimed',
    ownSide,
  });

  await renderMatchScreen(MatchDetailScreen, match);

  expect(await screen.findByText('Kothrud Kings say they were there.')).toBeOnTheScreen();
});

it('replaces the acceptance notice with a proposal', async () => {
  const match = createMatch({ ownSide: createOwnSide({ proposal: createProposal(OPPONENT) }) });

  await renderMatchScreen(MatchDetailScreen, match, { params: { isNewlyAccepted: true } });

  expect(await screen.findByText('Kothrud Kings want to call off the match')).toBeOnTheScreen();
  expect(screen.queryByText('Match on!')).not.toBeOnTheScreen();
});

it('shows a proposed start time beside the current one', async () => {
  const proposal = createProposal(OPPONENT, {
    kind: 'reschedule',
    startAt: '2027-01-23T10:00:00Z',
  });

  await renderMatchScreen(MatchDetailScreen, createMatch({ ownSide: createOwnSide({ proposal }) }));

  expect(await screen.findByText('Sat 23 Jan, 3:30 pm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Was Sun 17 Jan, 7:00 am')).toBeOnTheScreen();
});
