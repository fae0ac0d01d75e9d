import { screen } from '@testing-library/react-native';

import { createClubSummary, renderScreen } from '../../../../dev/testing';
import { createCaptainUser, createChallenge } from '../../../../dev/testing/challengeFactories';
import { ChallengeBanner } from './ChallengeBanner';

const fromClub = createClubSummary();
const toClub = createClubSummary({ name: 'Kothrud Kings' });

it.each([
  ['one club', [fromClub], /^We’ve told their captains/],
  ['both clubs', [fromClub, toClub], /another of its captains has to answer/],
])('tells a sender who captains %s who will answer', async (_, clubs, expectedMessage) => {
  const challenge = createChallenge({ fromClub, toClub });

  await renderScreen(() => <ChallengeBanner challenge={challenge} isSender />, {
    currentUser: createCaptainUser(...clubs),
  });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
