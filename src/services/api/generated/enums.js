// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const AnswerStatus = Object.freeze({
  PENDING: 'pending',
  ACCEPTED: 'accepted',
  CLOSED: 'closed',
});

export const BattingStyle = Object.freeze({ RIGHT: 'right', LEFT: 'left' });

export const BowlingStyle = Object.freeze({
  RIGHT_ARM_FAST: 'right_arm_fast',
  RIGHT_ARM_MEDIUM: 'right_arm_medium',
  RIGHT_ARM_OFF_SPIN: 'right_arm_off_spin',
  RIGHT_ARM_LEG_SPIN: 'right_arm_leg_spin',
  LEFT_ARM_FAST: 'left_arm_fast',
  LEFT_ARM_MEDIUM: 'left_arm_medium',
  LEFT_ARM_ORTHODOX: 'left_arm_orthodox',
  LEFT_ARM_WRIST_SPIN: 'left_arm_wrist_spin',
});

export const ClubAction = Object.freeze({
  REQUEST_TO_JOIN: 'request_to_join',
  WITHDRAW_REQUEST: 'withdraw_request',
  ANSWER_INVITE: 'answer_invite',
  LEAVE: 'leave',
  EDIT: 'edit',
  MANAGE_MEMBERS: 'manage_members',
  INVITE: 'invite',
  ARCHIVE: 'archive',
  CHALLENGE: 'challenge',
  SHARE: 'share',
  REPORT: 'report',
});

export const ClubRole = Object.freeze({ OWNER: 'owner', CAPTAIN: 'captain', PLAYER: 'player' });

export const EventType = Object.freeze({
  READY: 'ready',
  PONG: 'pong',
  RESYNC: 'resync',
  NOTIFICATION_CREATED: 'notification_created',
  NOTIFICATIONS_READ: 'notifications_read',
  USER_CHANGED: 'user_changed',
  CLUB_CHANGED: 'club_changed',
  CHALLENGE_CHANGED: 'challenge_changed',
  MATCH_CHANGED: 'match_changed',
});

export const MatchOutcome = Object.freeze({ WIN: 'win', LOSS: 'loss', DRAW: 'draw' });

export const MemberAction = Object.freeze({
  PROMOTE: 'promote',
  DEMOTE: 'demote',
  TRANSFER_OWNERSHIP: 'transfer_ownership',
  REMOVE: 'remove',
});

export const MembershipStatus = Object.freeze({
  INVITED: 'invited',
  REQUESTED: 'requested',
  ACTIVE: 'active',
  REMOVED: 'removed',
});

export const NotificationSubject = Object.freeze({
  USER: 'user',
  CLUB: 'club',
  CHALLENGE: 'challenge',
  MATCH: 'match',
});

export const NotificationType = Object.freeze({
  USER_HIDDEN: 'user_hidden',
  USER_SUSPENDED: 'user_suspended',
  CLUB_INVITE_RECEIVED: 'club_invite_received',
  CLUB_INVITE_ACCEPTED: 'club_invite_accepted',
  CLUB_INVITE_DECLINED: 'club_invite_declined',
  CLUB_REQUEST_RECEIVED: 'club_request_received',
  CLUB_REQUEST_APPROVED: 'club_request_approved',
  CLUB_REQUEST_DECLINED: 'club_request_declined',
  CLUB_MEMBER_LEFT: 'club_member_left',
  CLUB_MEMBER_REMOVED: 'club_member_removed',
  CLUB_MEMBER_PROMOTED: 'club_member_promoted',
  CLUB_MEMBER_DEMOTED: 'club_member_demoted',
  CLUB_OWNERSHIP_TRANSFERRED: 'club_ownership_transferred',
  CLUB_ARCHIVED: 'club_archived',
  CLUB_HIDDEN: 'club_hidden',
  CHALLENGE_RECEIVED: 'challenge_received',
  CHALLENGE_COUNTERED: 'challenge_countered',
  CHALLENGE_DECLINED: 'challenge_declined',
  CHALLENGE_CANCELLED: 'challenge_cancelled',
  CHALLENGE_EXPIRED: 'challenge_expired',
  CHALLENGE_REPOSTED: 'challenge_reposted',
  CHALLENGE_HIDDEN: 'challenge_hidden',
  MATCH_CHALLENGE_ACCEPTED: 'match_challenge_accepted',
  MATCH_SCHEDULED: 'match_scheduled',
  MATCH_AVAILABILITY_REQUESTED: 'match_availability_requested',
  MATCH_PHONE_SHARED: 'match_phone_shared',
  MATCH_RESULT_DUE: 'match_result_due',
  MATCH_RESULT_SUBMITTED: 'match_result_submitted',
  MATCH_COMPLETED: 'match_completed',
  MATCH_DISPUTED: 'match_disputed',
  MATCH_ABANDONED: 'match_abandoned',
  MATCH_CANCELLED: 'match_cancelled',
  MATCH_NO_SHOW_CLAIMED: 'match_no_show_claimed',
  MATCH_NO_SHOW_RECORDED: 'match_no_show_recorded',
  MATCH_CALL_OFF_PROPOSED: 'match_call_off_proposed',
  MATCH_CALL_OFF_ACCEPTED: 'match_call_off_accepted',
  MATCH_CALL_OFF_DECLINED: 'match_call_off_declined',
  MATCH_RESCHEDULE_PROPOSED: 'match_reschedule_proposed',
  MATCH_RESCHEDULE_ACCEPTED: 'match_reschedule_accepted',
  MATCH_RESCHEDULE_DECLINED: 'match_reschedule_declined',
});

export const PlayerRole = Object.freeze({
  BATTER: 'batter',
  BOWLER: 'bowler',
  ALL_ROUNDER: 'all_rounder',
  WICKETKEEPER: 'wicketkeeper',
});

export const PlayerVisibility = Object.freeze({
  VISIBLE: 'visible',
  ANONYMOUS: 'anonymous',
  DELETED: 'deleted',
});

export const ReminderType = Object.freeze({
  MATCH_UPCOMING: 'match_upcoming',
  MATCH_STARTING: 'match_starting',
  MATCH_RESULT_DUE: 'match_result_due',
});

export const ViolationReason = Object.freeze({
  ABUSE: 'abuse',
  SPAM: 'spam',
  FAKE: 'fake',
  OTHER: 'other',
});
