import { screen } from '@testing-library/react-native';

import {
  createCurrentUser,
  createErrorResponse,
  delayForever,
  getButton,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../dev/testing';
import { RestrictionNote, WriteButton } from '../components/form';
import { api } from '../services/api';
import { useWriteAction } from './useWriteAction';

const LEAVE_ROUTE = 'DELETE /clubs/:clubId/membership';
const confirmation = {
  title: 'Leave the club?',
  message: 'You can ask to join again.',
  confirmLabel: 'Yes',
};
const suspendedUser = createCurrentUser({ suspension: { until: null, reason: 'abuse' } });

function LeaveClubScreen({ route }) {
  const action = useWriteAction(api.endpoints.leaveClub, {
    successMessage: 'You left',
    ...route.params,
  });

  return (
    <>
      <WriteButton action={action} args={{ clubId: 'club-1' }} label="Leave" />
      <RestrictionNote restriction={action.restriction} />
    </>
  );
}

it('reports success with a toast and a haptic', async () => {
  const { user, services } = await renderScreen(LeaveClubScreen, { api: { [LEAVE_ROUTE]: null } });

  await pressButtons(user, 'Leave');

  expect(await screen.findByText('You left')).toBeOnTheScreen();
  expect(services.haptics.getPlayedFeedback()).toEqual(['success']);
});

it('reports a refusal in the user’s words', async () => {
  mockRoute(LEAVE_ROUTE, createErrorResponse(404, 'not_found'));
  const { user } = await renderScreen(LeaveClubScreen);

  await pressButtons(user, 'Leave');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

it('is busy while the request is pending', async () => {
  const { user } = await renderScreen(LeaveClubScreen, { api: { [LEAVE_ROUTE]: delayForever } });

  await pressButtons(user, 'Leave');

  expect(getButton('Leave')).toBeBusy();
});

it('sends the request once the user confirms', async () => {
  const requests = mockRoute(LEAVE_ROUTE, null);
  const { user } = await renderScreen(LeaveClubScreen, { params: { confirmation } });
  await pressButtons(user, 'Leave');

  await pressButtons(user, 'Yes');

  await screen.findByText('You left');
  expect(requests).toMatchObject([{ params: { clubId: 'club-1' } }]);
});

it('sends nothing when the user cancels', async () => {
  const requests = mockRoute(LEAVE_ROUTE, delayForever);
  const { user } = await renderScreen(LeaveClubScreen, { params: { confirmation } });
  await pressButtons(user, 'Leave');

  await pressButtons(user, 'Cancel');

  expect(getButton('Leave')).not.toBeBusy();
  expect(requests).toEqual([]);
});

it.each([
  ['Connect to post', { isOffline: true }],
  ['Your account is suspended, so you can’t post.', { currentUser: suspendedUser }],
])('is disabled with the note "%s"', async (expectedNote, options) => {
  await renderScreen(LeaveClubScreen, options);

  expect(getButton('Leave')).toBeDisabled();
  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

it('stays enabled during a suspension that allows the action', async () => {
  await renderScreen(LeaveClubScreen, {
    currentUser: suspendedUser,
    params: { isAllowedWhenSuspended: true },
  });

  expect(getButton('Leave')).toBeEnabled();
});
