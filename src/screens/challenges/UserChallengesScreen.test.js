import { screen, within } from '@testing-library/react-native';

import {
  createChallengeSummary,
  createClubSummary,
  createPage,
  findButton,
  getCurrentRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createCaptainUser } from '../../../dev/testing/challengeFactories';
import { Routes } from '../../navigation/routes';
import { UserChallengesScreen } from './UserChallengesScreen';

const club = createClubSummary();
const secondClub = createClubSummary({ name: 'Riverside B' });
const opponent = createClubSummary({ name: 'Kothrud Kings' });

function renderList(challengesByState) {
  return renderScreen(UserChallengesScreen, {
    currentUser: createCaptainUser(club, secondClub),
    api: { 'GET /me/challenges': ({ query }) => createPage(challengesByState[query.state] ?? []) },
  });
}

it.each([
  ['received', { fromClub: opponent, toClub: club }, /From Kothrud Kings/, 'Your turn'],
  ['sent', { fromClub: club, toClub: opponent }, /To Kothrud Kings/, 'Waiting'],
  ['two-club', { fromClub: club, toClub: secondClub }, /To Riverside B/, 'Waiting'],
  ['public', { fromClub: club }, /To clubs nearby/, 'Open'],
])('shows the opponent and whose turn it is on a %s challenge', async (_, clubs, title, badge) => {
  await renderList({ open: [createChallengeSummary(clubs)] });

  expect(within(await findButton(title)).getByText(badge)).toBeOnTheScreen();
});

it('lists closed challenges under Past', async () => {
  const { user } = await renderList({ closed: [createChallengeSummary({ status: 'countered' })] });

  await user.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Countered')).toBeOnTheScreen();
});

it('names the club that accepted an open challenge', async () => {
  const challenge = createChallengeSummary({ status: 'accepted', awayClub: opponent });
  const { user } = await renderList({ closed: [challenge] });

  await user.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('With Kothrud Kings')).toBeOnTheScreen();
});

it('opens a challenge', async () => {
  const challenge = createChallengeSummary({ fromClub: opponent, toClub: club });
  const { user } = await renderList({ open: [challenge] });

  await user.press(await screen.findByText('From Kothrud Kings'));

  expect(getCurrentRoute()).toEqual({
    name: Routes.CHALLENGE_DETAIL,
    params: { challengeId: challenge.id },
  });
});

it('offers to post a challenge when none is open', async () => {
  const { user } = await renderList({});
  await screen.findByText('No open challenges');

  await pressButtons(user, 'Post challenge');

  expect(getCurrentRoute().name).toBe(Routes.POST_CHALLENGE);
});

it('tells a player that challenges are for captains', async () => {
  await renderScreen(UserChallengesScreen);

  expect(screen.getByText('Challenges are for captains')).toBeOnTheScreen();
});
