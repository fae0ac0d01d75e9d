// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const AcceptWarning = Object.freeze({
  OVERLAPPING_MATCH: 'overlapping_match',
  FREE_CANCELLATION_ENDED: 'free_cancellation_ended',
});

export const AnswerStatus = Object.freeze({
  PENDING: 'pending',
  ACCEPTED: 'accepted',
  CLOSED: 'closed',
});

export const BallType = Object.freeze({ TENNIS: 'tennis', LEATHER: 'leather', OTHER: 'other' });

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

export const ChallengeAction = Object.freeze({
  ACCEPT: 'accept',
  COUNTER: 'counter',
  DECLINE: 'decline',
  CANCEL: 'cancel',
});

export const ChallengeState = Object.freeze({ OPEN: 'open', CLOSED: 'closed' });

export const ChallengeStatus = Object.freeze({
  OPEN: 'open',
  COUNTERED: 'countered',
  ACCEPTED: 'accepted',
  DECLINED: 'declined',
  EXPIRED: 'expired',
  CANCELLED: 'cancelled',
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
  POST_CHALLENGE: 'post_challenge',
  CHALLENGE: 'challenge',
  SHARE: 'share',
  REPORT: 'report',
});

export const ClubRole = Object.freeze({ OWNER: 'owner', CAPTAIN: 'captain', PLAYER: 'player' });

export const DisputeReason = Object.freeze({
  RESULTS_DIFFER: 'results_differ',
  RESULT_UNCONFIRMED: 'result_unconfirmed',
  NO_SHOW_CLAIMED: 'no_show_claimed',
});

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
  AVAILABILITY_CHANGED: 'availability_changed',
});

export const LeaderboardPeriod = Object.freeze({
  LAST_30_DAYS: 'last_30_days',
  ALL_TIME: 'all_time',
});

export const LeaderboardScope = Object.freeze({ NEARBY: 'nearby', CITY: 'city', INDIA: 'india' });

export const MatchAction = Object.freeze({
  ANSWER_AVAILABILITY: 'answer_availability',
  MARK_AVAILABILITY: 'mark_availability',
  REMIND_SQUAD: 'remind_squad',
  CANCEL: 'cancel',
  SUBMIT_RESULT: 'submit_result',
  CLAIM_NO_SHOW: 'claim_no_show',
  WITHDRAW_NO_SHOW_CLAIM: 'withdraw_no_show_claim',
  ADMIT_NO_SHOW: 'admit_no_show',
  DENY_NO_SHOW: 'deny_no_show',
  PROPOSE_CALL_OFF: 'propose_call_off',
  PROPOSE_RESCHEDULE: 'propose_reschedule',
  ACCEPT_PROPOSAL: 'accept_proposal',
  DECLINE_PROPOSAL: 'decline_proposal',
  WITHDRAW_PROPOSAL: 'withdraw_proposal',
  SHARE_PHONE: 'share_phone',
  REMATCH: 'rematch',
});

export const MatchEndReason = Object.freeze({
  RESULT_AGREED: 'result_agreed',
  RESULT_ADOPTED: 'result_adopted',
  EARLY_CANCELLATION: 'early_cancellation',
  LATE_CANCELLATION: 'late_cancellation',
  NO_SHOW: 'no_show',
  CLUB_ARCHIVED: 'club_archived',
  CALLED_OFF: 'called_off',
  NO_RESULT: 'no_result',
  DISPUTE_EXPIRED: 'dispute_expired',
  DISPUTE_ABANDONED: 'dispute_abandoned',
});

export const MatchOutcome = Object.freeze({ WIN: 'win', LOSS: 'loss', DRAW: 'draw' });

export const MatchPeriod = Object.freeze({ UPCOMING: 'upcoming', PAST: 'past' });

export const MatchStatus = Object.freeze({
  SCHEDULED: 'scheduled',
  AWAITING_RESULT: 'awaiting_result',
  COMPLETED: 'completed',
  DISPUTED: 'disputed',
  CANCELLED: 'cancelled',
  ABANDONED: 'abandoned',
});

export const MatchTaskKind = Object.freeze({
  SUBMIT_RESULT: 'submit_result',
  CONFIRM_RESULT: 'confirm_result',
  REVIEW_DISPUTE: 'review_dispute',
  ANSWER_NO_SHOW_CLAIM: 'answer_no_show_claim',
  ANSWER_CALL_OFF: 'answer_call_off',
  ANSWER_RESCHEDULE: 'answer_reschedule',
});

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

export const PlayerAction = Object.freeze({
  EDIT: 'edit',
  INVITE: 'invite',
  BLOCK: 'block',
  REPORT: 'report',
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

export const ProposalKind = Object.freeze({ CALL_OFF: 'call_off', RESCHEDULE: 'reschedule' });

export const RadiusKm = Object.freeze([5, 10, 25, 50]);

export const ReminderType = Object.freeze({
  MATCH_UPCOMING: 'match_upcoming',
  MATCH_STARTING: 'match_starting',
  MATCH_RESULT_DUE: 'match_result_due',
});

export const ReportStatus = Object.freeze({
  OPEN: 'open',
  DISMISSED: 'dismissed',
  ACTIONED: 'actioned',
});

export const ResultField = Object.freeze({
  WINNER_CLUB_ID: 'winner_club_id',
  HOME_RUNS: 'home_runs',
  HOME_WICKETS: 'home_wickets',
  AWAY_RUNS: 'away_runs',
  AWAY_WICKETS: 'away_wickets',
});

export const ReviewAction = Object.freeze({ DISMISS: 'dismiss', HIDE: 'hide', SUSPEND: 'suspend' });

export const RulingType = Object.freeze({
  DISMISS: 'dismiss',
  HIDE: 'hide',
  SUSPEND_FOR_7_DAYS: 'suspend_for_7_days',
  SUSPEND_PERMANENTLY: 'suspend_permanently',
  UNDO_HIDE: 'undo_hide',
  UNDO_SUSPENSION: 'undo_suspension',
  ADOPT_RESULT: 'adopt_result',
  RECORD_NO_SHOW: 'record_no_show',
  ABANDON_MATCH: 'abandon_match',
});

export const TargetType = Object.freeze({ USER: 'user', CLUB: 'club', CHALLENGE: 'challenge' });

export const ViolationReason = Object.freeze({
  ABUSE: 'abuse',
  SPAM: 'spam',
  FAKE: 'fake',
  OTHER: 'other',
});
