from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, col

from tappa.core.columns import Table, build_enum_column


class NotificationSubject(StrEnum):
    """The entity that `ref_id` identifies and that the notification opens."""

    USER = "user"
    CLUB = "club"
    CHALLENGE = "challenge"
    MATCH = "match"


class NotificationType(StrEnum):
    """Each value begins with its NotificationSubject."""

    USER_HIDDEN = "user_hidden"
    USER_SUSPENDED = "user_suspended"

    CLUB_INVITE_RECEIVED = "club_invite_received"
    CLUB_INVITE_ACCEPTED = "club_invite_accepted"
    CLUB_INVITE_DECLINED = "club_invite_declined"
    CLUB_REQUEST_RECEIVED = "club_request_received"
    CLUB_REQUEST_APPROVED = "club_request_approved"
    CLUB_REQUEST_DECLINED = "club_request_declined"
    CLUB_MEMBER_LEFT = "club_member_left"
    CLUB_MEMBER_REMOVED = "club_member_removed"
    CLUB_MEMBER_PROMOTED = "club_member_promoted"
    CLUB_MEMBER_DEMOTED = "club_member_demoted"
    CLUB_OWNERSHIP_TRANSFERRED = "club_ownership_transferred"
    CLUB_ARCHIVED = "club_archived"
    CLUB_HIDDEN = "club_hidden"

    CHALLENGE_RECEIVED = "challenge_received"
    CHALLENGE_COUNTERED = "challenge_countered"
    CHALLENGE_DECLINED = "challenge_declined"
    CHALLENGE_CANCELLED = "challenge_cancelled"
    CHALLENGE_EXPIRED = "challenge_expired"
    CHALLENGE_REPOSTED = "challenge_reposted"
    CHALLENGE_HIDDEN = "challenge_hidden"

    MATCH_CHALLENGE_ACCEPTED = "match_challenge_accepted"
    MATCH_SCHEDULED = "match_scheduled"
    MATCH_AVAILABILITY_REQUESTED = "match_availability_requested"
    MATCH_PHONE_SHARED = "match_phone_shared"
    MATCH_RESULT_DUE = "match_result_due"
    MATCH_RESULT_SUBMITTED = "match_result_submitted"
    MATCH_COMPLETED = "match_completed"
    MATCH_DISPUTED = "match_disputed"
    MATCH_ABANDONED = "match_abandoned"
    MATCH_CANCELLED = "match_cancelled"
    MATCH_NO_SHOW_CLAIMED = "match_no_show_claimed"
    MATCH_NO_SHOW_RECORDED = "match_no_show_recorded"
    MATCH_CALL_OFF_PROPOSED = "match_call_off_proposed"
    MATCH_CALL_OFF_ACCEPTED = "match_call_off_accepted"
    MATCH_CALL_OFF_DECLINED = "match_call_off_declined"
    MATCH_RESCHEDULE_PROPOSED = "match_reschedule_proposed"
    MATCH_RESCHEDULE_ACCEPTED = "match_reschedule_accepted"
    MATCH_RESCHEDULE_DECLINED = "match_reschedule_declined"

    @property
    def subject(self) -> NotificationSubject:
        return NotificationSubject(self.value.split("_")[0])


class Notification(Table, table=True):
    """Holds ids only. Names are joined at read time, so a deleted user's name is not kept."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    type: NotificationType = Field(sa_column=build_enum_column(NotificationType))
    ref_id: UUID
    # The club that the notification's text names.
    club_id: UUID | None = Field(default=None, foreign_key="clubs.id")
    actor_id: UUID | None = Field(default=None, foreign_key="users.id")
    read: bool = False
    created_at: datetime = Field(index=True)


IS_UNREAD = ~col(Notification.read)
