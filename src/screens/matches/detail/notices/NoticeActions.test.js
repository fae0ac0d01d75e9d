import { act, screen } from '@testing-library/react-native';

import { findButton, getButton, pressButtons } from '../../../../../dev/testing';
import {
  createMatch,
  createNoShowClaim,
  createOwnSide,
  createProposal,
  OPPONENT,
  OWN_CLUB,
} from '../../../../../dev/testing/matchFactories';
import { mockMatchWrite, renderMatchScreen } from '../../../../../dev/testing/renderMatchScreen';
import { MatchDetailScreen } from '../../MatchDetailScreen';

it.each([
  ['accept', OPPONENT, ['Agree', 'Yes, call it off'], 'Match called off'],
  ['decline', OPPONENT, ['Decline'], 'Request declined'],
  ['withdraw', OWN_CLUB, ['Withdraw request'], 'Request withdrawn'],
])('can %s a proposal', async (verb, proposer, buttonNames, expectedToast) => {
  const proposal = createProposal(proposer);
  const match = createMatch({
    ownSide: createOwnSide({ proposal }),
    allowedActions: [`${verb}_proposal`],
  });
  mockMatchWrite(match, `POST /proposals/${proposal.id}/${verb}`);
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, ...buttonNames);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
});

it.each([
  ['admit', 'admit_no_show', OPPONENT, ['We missed it', 'Admit no-show'], 'No-show recorded'],
  ['deny', 'deny_no_show', OPPONENT, ['We were there', 'Deny no-show'], 'Sent to a moderator'],
  ['withdraw', 'withdraw_no_show_claim', OWN_CLUB, ['Withdraw claim'], 'Claim withdrawn'],
])('can %s a no-show claim', async (verb, action, claimant, buttonNames, expectedToast) => {
  const ownSide = createOwnSide({ noShowClaim: createNoShowClaim(claimant) });
  const match = createMatch({ ownSide, allowedActions: [action] });
  mockMatchWrite(match, `POST /no-show/${verb}`);
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, ...buttonNames);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
});

it('disables the answers offline', async () => {
  const ownSide = createOwnSide({ proposal: createProposal(OPPONENT) });
  const match = createMatch({ ownSide, allowedActions: ['accept_proposal'] });
  const { services } = await renderMatchScreen(MatchDetailScreen, match);
  await findButton('Agree');

  await act(() => services.connectivity.setOnline(false));

  expect(getButton('Agree')).toBeDisabled();
  expect(screen.getByText('Connect to post')).toBeOnTheScreen();
});
