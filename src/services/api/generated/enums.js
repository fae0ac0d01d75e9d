// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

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

export const ViolationReason = Object.freeze({
  ABUSE: 'abuse',
  SPAM: 'spam',
  FAKE: 'fake',
  OTHER: 'other',
});
