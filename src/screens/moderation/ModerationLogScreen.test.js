import { act, screen } from '@testing-library/react-native';

import {
  createMatchSummary,
  createPage,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createReportedContent, createRuling } from '../../../dev/testing/moderationFactories';
import { updatePreferences } from '../../store/preferencesSlice';
import { ModerationLogScreen } from './ModerationLogScreen';

function renderLog(rulings) {
  return renderScreen(ModerationLogScreen, {
    api: { 'GET /moderation/rulings': createPage(rulings) },
  });
}

it.each([
  ['hide', 'Show again', 'Visible again'],
  ['suspend_for_7_days', 'End suspension', 'Suspension ended'],
])('undoes a ruling of type %s', async (type, confirmLabel, expectedMessage) => {
  const ruling = createRuling({ type });
  mockRoute(`POST /moderation/rulings/${ruling.id}/undo`, null);
  const { user } = await renderLog([ruling]);
  await pressButtons(user, 'Undo');

  await pressButtons(user, confirmLabel);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('describes a ruling on a dispute, which has no undo', async () => {
  const match = createMatchSummary();
  const content = createReportedContent({ targetType: 'club', club: match.awayClub });

  await renderLog([createRuling({ type: 'record_no_show', match, content, isUndoable: false })]);

  expect(await screen.findByText('Riverside XI vs Kothrud Kings')).toBeOnTheScreen();
  expect(
    screen.getByText('Kothrud Kings did not turn up Decided by Meera Joshi'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('translates the time of a ruling when the language changes', async () => {
  const { store } = await renderLog([createRuling({ createdAt: '2025-03-08T06:00:00Z' })]);
  await screen.findByText('8 Mar 2025');

  await act(() => store.dispatch(updatePreferences({ language: 'hi' })));

  expect(screen.getByText('8 मार्च 2025')).toBeOnTheScreen();
});

it('says why Undo is disabled while offline', async () => {
  const { services } = await renderLog([createRuling()]);
  await screen.findByText('Hidden');

  await act(() => services.connectivity.setOnline(false));

  expect(await screen.findByText('Connect to post')).toBeOnTheScreen();
});

it('explains an empty log', async () => {
  await renderLog([]);

  expect(await screen.findByText('No actions yet')).toBeOnTheScreen();
});
