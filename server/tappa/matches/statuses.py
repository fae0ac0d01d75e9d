from enum import StrEnum


class MatchStatus(StrEnum):
    SCHEDULED = "scheduled"
    AWAITING_RESULT = "awaiting_result"
    COMPLETED = "completed"
    DISPUTED = "disputed"
    CANCELLED = "cancelled"
    ABANDONED = "abandoned"


class MatchEndReason(StrEnum):
    RESULT_AGREED = "result_agreed"
    RESULT_ADOPTED = "result_adopted"
    EARLY_CANCELLATION = "early_cancellation"
    LATE_CANCELLATION = "late_cancellation"
    NO_SHOW = "no_show"
    CLUB_ARCHIVED = "club_archived"
    CALLED_OFF = "called_off"
    NO_RESULT = "no_result"
    DISPUTE_EXPIRED = "dispute_expired"
    DISPUTE_ABANDONED = "dispute_abandoned"


class DisputeReason(StrEnum):
    RESULTS_DIFFER = "results_differ"
    RESULT_UNCONFIRMED = "result_unconfirmed"
    NO_SHOW_CLAIMED = "no_show_claimed"


STATUSES_BY_END_REASON = {
    MatchEndReason.RESULT_AGREED: MatchStatus.COMPLETED,
    MatchEndReason.RESULT_ADOPTED: MatchStatus.COMPLETED,
    MatchEndReason.EARLY_CANCELLATION: MatchStatus.CANCELLED,
    MatchEndReason.LATE_CANCELLATION: MatchStatus.CANCELLED,
    MatchEndReason.NO_SHOW: MatchStatus.CANCELLED,
    MatchEndReason.CLUB_ARCHIVED: MatchStatus.CANCELLED,
    MatchEndReason.CALLED_OFF: MatchStatus.ABANDONED,
    MatchEndReason.NO_RESULT: MatchStatus.ABANDONED,
    MatchEndReason.DISPUTE_EXPIRED: MatchStatus.ABANDONED,
    MatchEndReason.DISPUTE_ABANDONED: MatchStatus.ABANDONED,
}

FINAL_STATUSES = frozenset(STATUSES_BY_END_REASON.values())

# These count as a no-show of Match.cancelled_by_club_id.
NO_SHOW_REASONS = (MatchEndReason.LATE_CANCELLATION, MatchEndReason.NO_SHOW)
