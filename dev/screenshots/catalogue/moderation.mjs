import { removeResponseItems } from '../requestHandlers.mjs';
import { selectTab, tapButton } from '../steps.mjs';
import { defineScreen, OFFLINE_STATE, QUERY_STATES } from './defineScreen.mjs';

const openDisputes = selectTab(/^Disputes/);

const queue = defineScreen(
  'moderation',
  { login: 'moderator', route: 'ModerationQueue' },
  {
    reports: { expectedText: 'Auto-hidden', isPrimary: true },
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

const log = defineScreen(
  'moderation-log',
  { login: 'moderator', route: 'ModerationLog' },
  {
    content: { expectedText: 'Hidden', isPrimary: true },
    'undo-dialog': {
      hasEventText: true,
      steps: [tapButton('Undo')],
      expectedText: 'Show again',
    },
    empty: { handleRequest: removeResponseItems, expectedText: 'No actions yet' },
    ...QUERY_STATES,
  },
);

export const moderationStates = [queue, log];
