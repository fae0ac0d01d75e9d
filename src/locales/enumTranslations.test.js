import { listTranslationKeys } from '../../dev/testing/translationKeys';
import openApi from '../../server/openapi.json';
import { ClientErrorCode } from '../services/api/errors';
import * as enums from '../services/api/generated/enums';
import { LocationStatus } from '../services/statuses';
import en from './en.json';

// The OpenAPI file types the values of `fieldErrors` as plain strings.
const FIELD_ERROR_CODES = ['invalid_characters', 'letter_required'];
const FALLBACK_ERROR_CODES = ['invalid_field', 'unknown'];
const SUSPENSION_TYPES = [
  enums.RulingType.SUSPEND_FOR_7_DAYS,
  enums.RulingType.SUSPEND_PERMANENTLY,
];
const RESULT_SOURCES = [enums.MatchEndReason.RESULT_AGREED, enums.MatchEndReason.RESULT_ADOPTED];

function omitValues(enumObject, excludedValues) {
  return Object.values(enumObject).filter(value => !excludedValues.includes(value));
}

function listKeySuffixes(prefix) {
  return listTranslationKeys(en)
    .filter(key => key.startsWith(`${prefix}.`))
    .map(key => key.slice(prefix.length + 1))
    .sort();
}

const VALUES_BY_PREFIX = {
  'accountBanners.hiddenProfile.reasons': enums.ViolationReason,
  'accountBanners.suspension.reasons': enums.ViolationReason,
  'challenges.accept.warnings': enums.AcceptWarning,
  'challenges.banners.hiddenReasons': enums.ViolationReason,
  'challenges.closed.followUpMessages': omitValues(enums.ChallengeStatus, ['open']),
  'challenges.closed.messages': omitValues(enums.ChallengeStatus, ['open']),
  'challenges.closed.titles': omitValues(enums.ChallengeStatus, ['open']),
  'challenges.list.emptyMessages': enums.ChallengeState,
  'challenges.list.emptyTitles': enums.ChallengeState,
  'challenges.list.states': enums.ChallengeState,
  'challenges.terms.balls': enums.BallType,
  'clubs.actions.labels': [...Object.values(enums.MemberAction), 'leave', 'archive'],
  'clubs.actions.messages': listKeySuffixes('clubs.actions.labels'),
  'clubs.actions.successes': listKeySuffixes('clubs.actions.labels'),
  'clubs.actions.titles': listKeySuffixes('clubs.actions.labels'),
  'clubs.detail.neededRoles': enums.PlayerRole,
  'clubs.notices.hiddenReasons': enums.ViolationReason,
  'cricket.ballTypes': enums.BallType,
  'cricket.battingStyles': enums.BattingStyle,
  'cricket.bowlingStyles': [...Object.values(enums.BowlingStyle), 'none'],
  'cricket.challengeStatuses': enums.ChallengeStatus,
  'cricket.clubRoles': enums.ClubRole,
  'cricket.matchStatuses': enums.MatchStatus,
  'cricket.matchTitles': [...Object.values(enums.MatchOutcome), 'undecided'],
  'cricket.outcomeInitials': enums.MatchOutcome,
  'cricket.outcomes': enums.MatchOutcome,
  'cricket.roles': enums.PlayerRole,
  'cricket.unnamedPlayers': omitValues(enums.PlayerVisibility, ['visible']),
  'discover.filters.radiusHints': enums.RadiusKm.map(String),
  'home.pending.matchTasks': enums.MatchTaskKind,
  'leaderboards.empty.messages': enums.LeaderboardPeriod,
  'leaderboards.periods': enums.LeaderboardPeriod,
  'leaderboards.scopeDescriptions': enums.LeaderboardScope,
  'leaderboards.scopes': enums.LeaderboardScope,
  'matches.actions.confirmLabels': listKeySuffixes('matches.actions.titles'),
  'matches.actions.labels': omitValues(enums.MatchAction, [
    'answer_availability',
    'mark_availability',
    'propose_reschedule',
    'rematch',
    'share_phone',
    'submit_result',
  ]),
  'matches.actions.messages': listKeySuffixes('matches.actions.titles'),
  'matches.endReasons.messages': omitValues(enums.MatchEndReason, RESULT_SOURCES),
  'matches.endReasons.titles': omitValues(enums.MatchEndReason, RESULT_SOURCES),
  'matches.list.emptyMessages': enums.MatchPeriod,
  'matches.list.emptyTitles': enums.MatchPeriod,
  'matches.list.periods': enums.MatchPeriod,
  'matches.proposal.messages': enums.ProposalKind,
  'matches.proposal.receivedTitles': enums.ProposalKind,
  'matches.proposal.sentTitles': enums.ProposalKind,
  'matches.resultStatus.messages': listKeySuffixes('matches.resultStatus.titles'),
  'matches.resultStatus.titles': [
    ...Object.values(enums.DisputeReason),
    'pending',
    'due',
    'sent',
    'received',
  ],
  'matches.scorecard.sources': RESULT_SOURCES,
  'matches.share.headlines': omitValues(enums.MatchStatus, ['completed']),
  'moderation.content.authors': omitValues(enums.TargetType, ['user']),
  'moderation.disputes.reasons': enums.DisputeReason,
  'moderation.log.types': enums.RulingType,
  'moderation.rulings.confirmLabels': omitValues(enums.RulingType, SUSPENSION_TYPES),
  'moderation.rulings.labels': omitValues(enums.RulingType, SUSPENSION_TYPES),
  'moderation.rulings.messages': omitValues(enums.RulingType, SUSPENSION_TYPES),
  'moderation.rulings.successes': omitValues(enums.RulingType, SUSPENSION_TYPES),
  'moderation.rulings.titles': omitValues(enums.RulingType, SUSPENSION_TYPES),
  'moderation.suspension.confirmLabels': SUSPENSION_TYPES,
  'moderation.suspension.descriptions': SUSPENSION_TYPES,
  'moderation.suspension.durations': SUSPENSION_TYPES,
  'moderation.suspension.hideLabels': enums.TargetType,
  'notifications.answerStatuses': omitValues(enums.AnswerStatus, ['pending']),
  'notifications.reminderBodies': enums.ReminderType,
  'notifications.reminderTitles': enums.ReminderType,
  'notifications.subjects': enums.NotificationSubject,
  'notifications.types': enums.NotificationType,
  'players.detail.memberships': enums.ClubRole,
  'safety.report.reasonDescriptions': enums.ViolationReason,
  'safety.report.reasons': enums.ViolationReason,
  'safety.report.titles': enums.TargetType,
  'settings.location.statuses': LocationStatus,
};

it.each(Object.entries(VALUES_BY_PREFIX))('has one text per value under %s', (prefix, values) => {
  expect(listKeySuffixes(prefix)).toEqual(Object.values(values).sort());
});

it('has one text per error code', () => {
  const errorCodes = [
    ...openApi.components.schemas.ErrorResponse.properties.code.enum,
    ...Object.values(ClientErrorCode),
    ...FIELD_ERROR_CODES,
    ...FALLBACK_ERROR_CODES,
  ];

  expect(listKeySuffixes('errors')).toEqual([...new Set(errorCodes)].sort());
});
