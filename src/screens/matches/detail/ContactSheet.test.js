import { screen } from '@testing-library/react-native';

import {
  createCurrentUser,
  createPlayerSummary,
  findButton,
  pressButtons,
} from '../../../../dev/testing';
import { createMatch, createOwnSide } from '../../../../dev/testing/matchFactories';
import { mockMatchWrite, renderMatchScreen } from '../../../../dev/testing/renderMatchScreen';
import { MatchDetailScreen } from '../MatchDetailScreen';

function createContactableMatch(ownSideOverrides) {
  return createMatch({ ownSide: createOwnSide(ownSideOverrides), allowedActions: ['share_phone'] });
}

it.each([
  ['Call', 'tel:+919800000034'],
  ['WhatsApp', 'https://wa.me/919800000034'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  const match = createContactableMatch({
    opponentContacts: [{ player: createPlayerSummary(), phone: '+919800000034' }],
  });
  const { user, services } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, 'Call captain', buttonName);

  expect(services.links.getOpenedUrls()).toEqual([expectedUrl]);
});

it('says who will see the number before it is shared', async () => {
  const { user } = await renderMatchScreen(MatchDetailScreen, createContactableMatch());

  await pressButtons(user, 'Call captain');

  expect(
    await screen.findByText(/captains of Kothrud Kings will see \+91 98000 00012/),
  ).toBeOnTheScreen();
});

it.each([
  ['Share my number', true, 'Their captains can now see your number'],
  ['Stop sharing my number', false, 'Your number is private again'],
])('"%s" sends isShared=%s', async (buttonName, isShared, expectedToast) => {
  const match = createContactableMatch({ isPhoneShared: !isShared });
  const requests = mockMatchWrite(match, 'PUT /phone-sharing');
  const { user } = await renderMatchScreen(MatchDetailScreen, match);

  await pressButtons(user, 'Call captain', buttonName);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ isShared });
});

it('lets a suspended captain stop sharing', async () => {
  const match = createContactableMatch({ isPhoneShared: true });
  const currentUser = createCurrentUser({ suspension: { until: null, reason: 'abuse' } });
  const { user } = await renderMatchScreen(MatchDetailScreen, match, { currentUser });

  await pressButtons(user, 'Call captain');

  expect(await findButton('Stop sharing my number')).toBeEnabled();
});
