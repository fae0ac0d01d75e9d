import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  createNetworkError,
  findButton,
  getButton,
  mockRoute,
  renderScreen,
} from '../../../dev/testing';
import { ReportScreen } from './ReportScreen';

const target = { targetType: 'club', targetId: 'b1946ac9-2a5c-4c7e-9f0e-3d1f5a7c8e21' };

const getSubmitButton = () => getButton('Send report');

function renderReport(options) {
  return renderScreen(ReportScreen, {
    params: { ...target, targetName: 'Prime Punters' },
    ...options,
  });
}

async function fillReport(user) {
  await user.press(await screen.findByRole('radio', { name: 'Spam' }));
  await user.type(screen.getByLabelText('Tell us more (optional)'), 'Betting');
}

it('sends the reason and the text, then shows "Report received"', async () => {
  const requests = mockRoute('POST /reports', { id: 'report' });
  const { user } = await renderReport();
  await fillReport(user);

  await user.press(getSubmitButton());

  expect(await screen.findByText('Report received')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ ...target, reason: 'spam', text: 'Betting' });
});

it('requires a reason', async () => {
  const { user } = await renderReport();

  await user.press(getSubmitButton());

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('explains a repeated report', async () => {
  mockRoute('POST /reports', createErrorResponse(409, 'already_reported'));
  const { user } = await renderReport();
  await fillReport(user);

  await user.press(getSubmitButton());

  expect(await screen.findByText(/You’ve already reported this/)).toBeOnTheScreen();
});

it('keeps the text after a failed request', async () => {
  mockRoute('POST /reports', createNetworkError());
  const { user } = await renderReport();
  await fillReport(user);

  await user.press(getSubmitButton());

  expect(await findButton('Retry')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tell us more (optional)')).toHaveDisplayValue('Betting');
});

it('disables sending while offline', async () => {
  await renderReport({ isOffline: true });

  expect(await screen.findByText('Connect to post')).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});
