import { act, screen } from '@testing-library/react-native';

import { findButton, getButton, pressButtons } from '../../../../dev/testing';
import {
  createMatch,
  createNoShowClaim,
  createOwnSide,
  createProposal,
  OPPONENT,
  OWN_CLUB,
} from '../../../../dev/testing/matchFactories';
import { mockMatchWrite, renderMatchScreen } from '../../../../dev/testing/renderMatchScreen';
import { MatchDetailScreen } from '../MatchDetailScreen';

const PROPOSAL_ANSWERS = ['accept_proposal', 'decline_proposal'];
const CLAIM_ANSWERS = ['admit_no_show', 'deny_no_show'];

it.each([
  ['accept', PROPOSAL_ANSWERS, OPPONENT, ['Agree', 'Yes, call it off'], 'Match called off'],
  ['decline', PROPOSAL_ANSWERS, OPPONENT, ['Decline'], 'Request declined'],
  ['withdraw', ['withdraw_proposal'], OWN_CLUB, ['Withdraw request'], 'Request withdrawn'],
])('can %s a proposal', async (verb, allowedActions, proposer, buttonNames, expectedToast) => {
  const proposal = createProposal(proposer);
  const match = createMatch({
    ownSide: createOwnSide({ proposal }),
    allowedActions,
  });
  mockMatchWrite(match, `POST /proposals/${proposal.id}/${verb}`);
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, ...buttonNames);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
});

it.each([
  ['admit', CLAIM_ANSWERS, OPPONENT, ['We missed it', 'Admit no-show'], 'No-show recorded'],
  ['deny', CLAIM_ANSWERS, OPPONENT, ['We were there', 'Deny no-show'], 'Sent to a moderator'],
  ['withdraw', ['withdraw_no_show_claim'], OWN_CLUB, ['Withdraw claim'], 'Claim withdrawn'],
])('can %s a no-show claim', async (verb, allowedActions, claimant, buttonNames, expectedToast) => {
  const ownSide = createOwnSide({ noShowClaim: createNoShowClaim(claimant) });
  const match = createMatch({ ownSide, allowedActions });
  mockMatchWrite(match, `POST /no-show/${verb}`);
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, ...buttonNames);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
});

it('can still admit a no-show after denying it', async () => {
  const ownSide = createOwnSide({ noShowClaim: createNoShowClaim(OPPONENT, { isDenied: true }) });
  const match = createMatch({ status: 'disputed', ownSide, allowedActions: ['admit_no_show'] });

  await renderMatchScreen(MatchDetailScreen, match);

  expect(await findButton('We missed it')).toBeEnabled();
});

it('disables the answers offline', async () => {
  const ownSide = createOwnSide({ proposal: createProposal(OPPONENT) });
  const match = createMatch({ ownSide, allowedActions: PROPOSAL_ANSWERS });
  const { services } = await renderMatchScreen(MatchDetailScreen, match);
  await findButton('Agree');

  await act(() => services.connectivity.setOnline(false));

  expect(getButton('Agree')).toBeDisabled();
  expect(screen.getByText('Connect to post')).toBeOnTheScreen();
});
