import { screen, waitFor } from '@testing-library/react-native';

import {
  createClubSummary,
  createErrorResponse,
  createNetworkError,
  delayForever,
  findButton,
  getButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
  waitForStoredText,
} from '../../../dev/testing';
import {
  createCaptainUser,
  createChallenge,
  createChallengeTerms,
} from '../../../dev/testing/challengeFactories';
import { pickVenue, PLACE_SCREENS } from '../../../dev/testing/placePicker';
import { Routes } from '../../navigation/routes';
import { PostChallengeScreen } from './PostChallengeScreen';

const DEFAULTS_ROUTE = 'GET /clubs/:clubId/challenge-defaults';
const NO_DEFAULTS = { lastTerms: null, recentVenues: [] };
const WEDNESDAY_MORNING = Date.parse('2027-01-20T10:00:00+05:30');

const club = createClubSummary();
const otherClub = createClubSummary({ name: 'Warje Warriors' });
const challenge = createChallenge({ fromClub: club });

function createDefaults(termOverrides) {
  return { lastTerms: createChallengeTerms(termOverrides), recentVenues: [] };
}

async function renderForm({ defaults = createDefaults(), clubs = [club], ...options } = {}) {
  const requests = mockRoute('POST /challenges', challenge);
  const { user, services } = await renderScreen(PostChallengeScreen, {
    currentUser: createCaptainUser(...clubs),
    api: { [DEFAULTS_ROUTE]: defaults },
    screens: PLACE_SCREENS,
    ...options,
  });
  await screen.findByLabelText('Overs');
  return { user, services, requests };
}

async function replaceText(user, label, text) {
  await user.clear(screen.getByLabelText(label));
  await user.paste(screen.getByLabelText(label), text);
}

async function pickStartToday(user, time) {
  await pressButtons(user, 'Date');
  await replaceText(user, 'Picker date', '2027-01-20');
  await pressButtons(user, 'Done', 'Time');
  await replaceText(user, 'Picker time', time);
  await pressButtons(user, 'Done');
}

async function selectOtherClub(user) {
  await pressButtons(user, 'Your club: Riverside XI');
  await user.press(await screen.findByRole('radio', { name: otherClub.name }));
}

function pressPost(user) {
  return pressButtons(user, 'Post challenge');
}

async function postChallenge(user) {
  await pressPost(user);
  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.CHALLENGE_DETAIL));
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(WEDNESDAY_MORNING);
});

afterEach(() => jest.useRealTimers());

it('posts the club’s last terms for the coming week in one tap', async () => {
  const { user, requests } = await renderForm({
    defaults: createDefaults({ ballType: 'leather' }),
  });

  await postChallenge(user);

  expect(requests[0].body).toEqual({
    ...createChallengeTerms({ ballType: 'leather', startAt: '2027-01-24T01:30:00.000Z' }),
    fromClubId: club.id,
    toClubId: null,
    note: '',
  });
});

it('opens the posted challenge', async () => {
  const { user } = await renderForm();

  await postChallenge(user);

  expect(getCurrentRoute().params).toEqual({ challengeId: challenge.id });
});

it('prefers the server’s last terms to stored ones', async () => {
  const { services } = await renderForm({ defaults: createDefaults({ overs: 20 }) });
  await waitForStoredText(services, 'offlineCache', 'lastTerms');

  await renderForm({ defaults: createDefaults({ overs: 8 }), services });

  expect(screen.getByLabelText('Overs')).toHaveDisplayValue('8');
});

it('opens before the request for the last terms times out', async () => {
  jest.useFakeTimers({ advanceTimers: true });

  await renderForm({ defaults: delayForever });

  expect(getButton('Post challenge')).toBeEnabled();
});

it('posts a first challenge from the presets and a picked venue', async () => {
  const { user, requests } = await renderForm({ defaults: NO_DEFAULTS });
  await user.press(screen.getByRole('radio', { name: 'Sun 24 · 3:30 pm' }));
  await user.press(screen.getByRole('radio', { name: '12' }));
  await pickVenue(user, 'Venue', 'Pandit Farms Ground');

  await postChallenge(user);

  expect(requests[0].body).toMatchObject({
    startAt: '2027-01-24T10:00:00.000Z',
    overs: 12,
    ballType: 'tennis',
    venueName: 'Pandit Farms Ground',
    entryFeeInr: 0,
  });
});

it('offers the club’s recent venues', async () => {
  const recentVenues = [{ venueName: 'Taljai Ground', venueLat: 18.48, venueLng: 73.84 }];
  const { user } = await renderForm({ defaults: { ...NO_DEFAULTS, recentVenues } });

  await pressButtons(user, 'Venue');

  expect(await screen.findByText('Taljai Ground')).toBeOnTheScreen();
});

it('posts a rematch to the same opponent on the same terms', async () => {
  const toClub = createClubSummary({ name: 'Kothrud Kings' });
  const params = { fromClubId: club.id, toClub, terms: createChallengeTerms({ overs: 8 }) };
  const { user, requests } = await renderForm({ params });

  await postChallenge(user);

  expect(requests[0].body).toMatchObject({ toClubId: toClub.id, overs: 8 });
});

it.each([
  ['2027-01-24T01:30:00Z', 'Sun 24 Jan'],
  ['2027-01-20T01:30:00Z', 'Wed 27 Jan'],
])('repeats a challenge for %s on %s', async (startAt, expectedDate) => {
  const params = { terms: createChallengeTerms({ startAt }), preferredStartAt: startAt };

  await renderForm({ params });

  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
});

it('replaces only the unedited terms after switching clubs', async () => {
  const { user, requests } = await renderForm({ clubs: [club, otherClub] });
  mockRoute(DEFAULTS_ROUTE, createDefaults({ overs: 8, venueName: 'Riverbed Maidan' }));
  await replaceText(user, 'Overs', '25');
  await selectOtherClub(user);
  await screen.findByText('Riverbed Maidan');

  await postChallenge(user);

  expect(requests[0].body).toMatchObject({ fromClubId: otherClub.id, overs: 25 });
});

it('asks before discarding a switch of clubs', async () => {
  const { user } = await renderForm({ clubs: [club, otherClub], defaults: NO_DEFAULTS });
  await selectOtherClub(user);

  await pressButtons(user, 'Close');

  expect(await findButton('Discard')).toBeOnTheScreen();
});

it.each(['60', '4', ''])('refuses "%s" overs', async overs => {
  const { user, requests } = await renderForm();
  await replaceText(user, 'Overs', overs);

  await pressPost(user);

  expect(await screen.findByText('Overs must be 5–50.')).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

it.each(['1,500', '₹1500'])('reads the fee "%s" as 1500', async fee => {
  const { user, requests } = await renderForm();
  await replaceText(user, 'Entry fee', fee);

  await postChallenge(user);

  expect(requests[0].body.entryFeeInr).toBe(1500);
});

it.each(['500.50', '1e3', '-1', '50,001'])('refuses the fee "%s"', async fee => {
  const { user } = await renderForm();

  await replaceText(user, 'Entry fee', fee);

  expect(await screen.findByText('Enter whole rupees, up to ₹50,000.')).toBeOnTheScreen();
});

it('applies the 2 h rule at the time of posting', async () => {
  const { user, requests } = await renderForm();
  Date.now.mockReturnValue(Date.parse('2027-01-24T05:01:00+05:30'));

  await pressPost(user);

  expect(await screen.findByText('The start must be at least 2 hours from now.')).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

it('warns when the challenge would expire within 30 minutes', async () => {
  const { user } = await renderForm();

  await pickStartToday(user, '12:20');

  expect(await screen.findByText(/will expire within 30 minutes/)).toBeOnTheScreen();
});

it('asks for an opponent when the challenge is for one club', async () => {
  const { user } = await renderForm();
  await user.press(screen.getByRole('radio', { name: 'One club' }));

  await pressPost(user);

  expect(await screen.findByText('Choose the club you want to play.')).toBeOnTheScreen();
});

it('needs no opponent after switching back to an open challenge', async () => {
  const { user, requests } = await renderForm();
  await user.press(screen.getByRole('radio', { name: 'One club' }));
  await pressPost(user);
  await user.press(screen.getByRole('radio', { name: 'Open to clubs nearby' }));

  await postChallenge(user);

  expect(requests[0].body.toClubId).toBeNull();
});

it('retries a failed post with the same contents and idempotency key', async () => {
  const { user } = await renderForm();
  const requests = mockRoute('POST /challenges', createNetworkError());
  await replaceText(user, 'Note', 'Bring your own bats');
  await pressPost(user);

  await pressButtons(user, 'Retry');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body.note).toBe('Bring your own bats');
  expect(requests[1].headers['idempotency-key']).toMatch(requests[0].headers['idempotency-key']);
});

it('shows why the server refused the challenge', async () => {
  const { user } = await renderForm();
  mockRoute('POST /challenges', createErrorResponse(403, 'opponent_unavailable'));

  await pressPost(user);

  expect(await screen.findByText(/can’t be arranged/)).toBeOnTheScreen();
});

it('opens offline with posting disabled', async () => {
  await renderForm({ defaults: createNetworkError(), isOffline: true });

  expect(getButton('Post challenge')).toBeDisabled();
  expect(screen.getByText('Connect to post')).toBeOnTheScreen();
});

it('sends a user who captains no club to create one', async () => {
  const { user } = await renderScreen(PostChallengeScreen);

  await pressButtons(user, 'Create a club');

  expect(getCurrentRoute().name).toBe(Routes.CREATE_CLUB);
});
