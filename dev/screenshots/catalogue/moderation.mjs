import { editResponse, removeResponseItems } from '../requestHandlers.mjs';
import { selectRadio, selectTab, tapButton } from '../steps.mjs';
import { defineScreen, OFFLINE_STATE, QUERY_STATES } from './defineScreen.mjs';

const openDisputes = selectTab(/^Disputes/);

function editItems(listName, getItems) {
  return editResponse(`/moderation/${listName}`, page => ({
    ...page,
    items: getItems(page.items),
  }));
}

function filterItems(listName, isIncluded) {
  return editItems(listName, items => items.filter(isIncluded));
}

// The server creates these two disputes only after 72 h without an answer.
const showUnconfirmedResult = editItems('disputes', ([dispute]) => [
  {
    ...dispute,
    reason: 'result_unconfirmed',
    submissions: dispute.submissions.slice(0, 1),
    differingFields: [],
  },
]);
const showUnansweredClaim = editItems('disputes', disputes => {
  const dispute = disputes.find(({ noShowClaim }) => noShowClaim);
  return [{ ...dispute, noShowClaim: { ...dispute.noShowClaim, isDenied: false } }];
});

const queue = defineScreen(
  'moderation',
  { login: 'moderator', route: 'ModerationQueue' },
  {
    reports: { expectedText: 'Auto-hidden', isPrimary: true },
    photo: {
      handleRequest: filterItems('reviews', ({ content }) => content.photoUrl),
      expectedText: 'Arjun Kale',
    },
    'conflict-of-interest': {
      handleRequest: filterItems('reviews', ({ allowedActions }) => allowedActions.length === 0),
      expectedText: /another moderator must decide/,
    },
    'dismiss-dialog': {
      hasEventText: true,
      steps: [tapButton('Dismiss')],
      expectedText: 'Dismiss the reports?',
    },
    'comments-sheet': { steps: [tapButton(/\d more/)], expectedText: 'What reporters said' },
    'hide-dialog': {
      hasEventText: true,
      steps: [tapButton('Hide')],
      expectedText: 'Hide it',
    },
    'suspension-sheet': {
      steps: [tapButton('Suspend')],
      expectedText: 'For 7 days',
      isPrimary: true,
    },
    disputes: { steps: [openDisputes], expectedText: 'Results differ', isPrimary: true },
    'adopt-sheet': {
      steps: [openDisputes, tapButton('Adopt a result')],
      expectedText: 'Whose result is right?',
    },
    'unconfirmed-result': {
      handleRequest: showUnconfirmedResult,
      steps: [openDisputes],
      expectedText: 'Result not confirmed',
    },
    'unanswered-claim': {
      handleRequest: showUnansweredClaim,
      steps: [openDisputes],
      expectedText: /haven’t answered\.$/,
    },
    'no-show-dialog': {
      hasEventText: true,
      steps: [openDisputes, tapButton('Record no-show'), selectRadio('Riverside XI')],
      expectedText: 'Record it',
    },
    'abandon-dialog': {
      hasEventText: true,
      steps: [openDisputes, tapButton('Abandon')],
      expectedText: 'Abandon this match?',
    },
    empty: { handleRequest: removeResponseItems, expectedText: 'No reports waiting' },
    'empty-disputes': {
      handleRequest: removeResponseItems,
      steps: [openDisputes],
      expectedText: 'No disputes waiting',
    },
    'not-moderator': { login: 'newPlayer', expectedText: /isn’t available/ },
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);

const showOtherRulingTypes = editItems('rulings', rulings => {
  const matchRuling = rulings.find(({ type }) => type === 'adopt_result');
  const suspension = rulings.find(({ type }) => type === 'suspend_for_7_days');
  return [
    { ...matchRuling, type: 'record_no_show' },
    { ...matchRuling, type: 'abandon_match', content: null },
    { ...suspension, type: 'undo_suspension' },
    { ...suspension, type: 'undo_hide' },
  ].map(ruling => ({ ...ruling, id: ruling.type, isUndoable: false }));
});

const log = defineScreen(
  'moderation-log',
  { login: 'moderator', route: 'ModerationLog' },
  {
    content: { expectedText: 'Hidden', isPrimary: true },
    'deleted-player': {
      handleRequest: filterItems(
        'rulings',
        ({ content }) => content?.author.visibility === 'deleted',
      ),
      expectedText: 'Deleted player',
    },
    'other-types': { handleRequest: showOtherRulingTypes, expectedText: 'Shown again' },
    'undo-dialog': {
      hasEventText: true,
      steps: [tapButton('Undo')],
      expectedText: 'Show again',
    },
    empty: { handleRequest: removeResponseItems, expectedText: 'No actions yet' },
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);

export const moderationStates = [queue, log];
