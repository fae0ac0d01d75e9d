import { screen } from '@testing-library/react-native';

import {
  createMatchSummary,
  createPage,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createReportedContent, createRuling } from '../../../dev/testing/moderationFactories';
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
    screen.getByText('Kothrud Kings did not turn up · Decided by Meera Joshi'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('explains an empty log', async () => {
  await renderLog([]);

  expect(await screen.findByText('No actions yet')).toBeOnTheScreen();
});
