import { i18n } from '../../locales';
import { formatDate, formatDateTime } from '../../utils/dates';
import { formatEntryFee } from '../../utils/formatters';
import { AnswerStatus, NotificationSubject, NotificationType } from '../api';

const PLACEHOLDER_PATTERN = /{{(\w+)}}/;
const NAME_PLACEHOLDERS = ['club', 'player'];

function getTemplateKey({ type, subject, answerStatus, terms, previousTerms }) {
  if (subject === NotificationSubject.MATCH && answerStatus === AnswerStatus.CLOSED) {
    return `notifications.closedTasks.${type}`;
  }
  if (type === NotificationType.CHALLENGE_COUNTERED) {
    const changedTerms = Object.keys(terms).filter(name => terms[name] !== previousTerms[name]);
    if (changedTerms.length === 1) {
      return `notifications.counters.${changedTerms[0]}`;
    }
  }
  return `notifications.types.${type}`;
}

function buildPlaceholderValues({ club, player, terms, previousTerms }) {
  return {
    club: club?.name,
    player: player?.displayName,
    ...(terms && {
      date: formatDate(terms.startAt),
      dateTime: formatDateTime(terms.startAt),
      overs: terms.overs,
      venue: terms.venueName,
      fee: formatEntryFee(terms.entryFeeInr),
    }),
    ...(previousTerms && {
      previousDateTime: formatDateTime(previousTerms.startAt),
      previousOvers: previousTerms.overs,
      previousVenue: previousTerms.venueName,
      previousFee: formatEntryFee(previousTerms.entryFeeInr),
    }),
  };
}

/**
 * Returns the notification's sentence as `{ text, isName }` segments. The template is split before
 * its values are inserted, so a name is never parsed as markup or as a placeholder.
 *
 * @param {import('../api/generated/types').NotificationResponse} notification
 */
export function buildTextSegments(notification) {
  const values = buildPlaceholderValues(notification);
  const template = i18n.t([getTemplateKey(notification), 'notifications.unknownType'], {
    skipInterpolation: true,
  });

  // split() puts the captured placeholder names at the odd indexes.
  return template
    .split(PLACEHOLDER_PATTERN)
    .map((part, index) =>
      index % 2 === 0
        ? { text: part, isName: false }
        : { text: String(values[part]), isName: NAME_PLACEHOLDERS.includes(part) },
    );
}

export function formatNotificationText(notification) {
  return buildTextSegments(notification)
    .map(({ text }) => text)
    .join('');
}
