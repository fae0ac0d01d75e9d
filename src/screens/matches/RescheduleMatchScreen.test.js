import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  createNetworkError,
  getCurrentRoute,
  mockRoute,
  pressButtons,
} from '../../../dev/testing';
import {
  createMatch,
  createOwnSide,
  createProposal,
  OWN_CLUB,
} from '../../../dev/testing/matchFactories';
import { pickVenue, PLACE_SCREENS } from '../../../dev/testing/placePicker';
import { mockMatchWrite, renderMatchScreen } from '../../../dev/testing/renderMatchScreen';
import { Routes } from '../../navigation/routes';
import { RescheduleMatchScreen } from './RescheduleMatchScreen';

const ONE_HOUR_BEFORE_START = Date.parse('2027-01-17T06:00:00+05:30');

const match = createMatch({ allowedActions: ['propose_reschedule'] });

async function pickTime(user, time) {
  await pressButtons(user, 'Time');
  await user.paste(screen.getByLabelText('Picker time'), time);
  await pressButtons(user, 'Done');
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(ONE_HOUR_BEFORE_START);
});

afterEach(() => {
  Date.now.mockRestore();
});

it('proposes a new time at the same venue', async () => {
  const requests = mockMatchWrite(match, 'POST /proposals/reschedule');
  const { user } = await renderMatchScreen(RescheduleMatchScreen, match);
  await pickTime(user, '15:30');

  await pressButtons(user, 'Send request');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    startAt: '2027-01-17T10:00:00.000Z',
    venueName: match.venueName,
    venueLat: match.venueLat,
    venueLng: match.venueLng,
  });
});

it('rejects a new time less than 2 hours ahead', async () => {
  const { user } = await renderMatchScreen(RescheduleMatchScreen, match);
  await pickTime(user, '07:59');

  await pressButtons(user, 'Send request');

  expect(await screen.findByText('The start must be at least 2 hours from now.')).toBeOnTheScreen();
});

it('proposes only a new venue less than 2 hours before the start', async () => {
  const requests = mockMatchWrite(match, 'POST /proposals/reschedule');
  const { user } = await renderMatchScreen(RescheduleMatchScreen, match, {
    screens: PLACE_SCREENS,
  });
  await screen.findByText('Agreed so far');
  await pickVenue(user, 'Venue', 'Law College Ground');

  await pressButtons(user, 'Send request');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(requests[0].body).toMatchObject({
    startAt: match.startAt,
    venueName: 'Law College Ground',
  });
});

it('asks for a change when the schedule is the same', async () => {
  mockRoute(
    'POST /matches/:matchId/clubs/:clubId/proposals/reschedule',
    createErrorResponse(422, 'schedule_unchanged'),
  );
  const { user } = await renderMatchScreen(RescheduleMatchScreen, match);

  await pressButtons(user, 'Send request');

  expect(await screen.findByText('Change the time or the venue first.')).toBeOnTheScreen();
});

it('says that the request was saved although the response was lost', async () => {
  const ownSide = createOwnSide({ proposal: createProposal(OWN_CLUB, { kind: 'reschedule' }) });
  const { user } = await renderMatchScreen(RescheduleMatchScreen, match);
  await pickTime(user, '15:30');
  mockRoute('POST /matches/:matchId/clubs/:clubId/proposals/reschedule', createNetworkError());
  mockRoute('GET /matches/:matchId', { ...match, ownSide, allowedActions: [] });

  await pressButtons(user, 'Send request');

  expect(
    await screen.findByText('Your club asked Kothrud Kings to change the plan'),
  ).toBeOnTheScreen();
});

it('leads to the match when it cannot be rescheduled', async () => {
  const { user } = await renderMatchScreen(RescheduleMatchScreen, { ...match, allowedActions: [] });

  await pressButtons(user, 'View match');

  expect(getCurrentRoute()).toEqual({ name: Routes.MATCH_DETAIL, params: { matchId: match.id } });
});
