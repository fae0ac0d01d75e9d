from datetime import datetime
from enum import StrEnum
from uuid import UUID

from tappa.clubs.schemas import ClubSummary
from tappa.core.schemas import Schema
from tappa.notifications.models import NotificationSubject, NotificationType
from tappa.users.schemas import PlayerSummary


class AnswerStatus(StrEnum):
    """The state of the invite, join request or match task that a notification announced."""

    PENDING = "pending"
    ACCEPTED = "accepted"
    # Declined or withdrawn, a task that is done, or the viewer can no longer answer.
    CLOSED = "closed"


class NotificationTerms(Schema):
    start_at: datetime
    overs: int
    venue_name: str
    entry_fee_inr: int


class NotificationResponse(Schema):
    """`club`, `player` and the terms are set when the text of `type` refers to them."""

    id: UUID
    type: NotificationType
    subject: NotificationSubject
    ref_id: UUID
    read: bool
    created_at: datetime
    club: ClubSummary | None
    player: PlayerSummary | None
    terms: NotificationTerms | None
    # The terms that a counter replaced.
    previous_terms: NotificationTerms | None
    answer_status: AnswerStatus | None


class UnreadCountResponse(Schema):
    unread_count: int


class ReminderType(StrEnum):
    MATCH_UPCOMING = "match_upcoming"
    MATCH_STARTING = "match_starting"
    MATCH_RESULT_DUE = NotificationType.MATCH_RESULT_DUE.value


class Reminder(Schema):
    """A notification that the phone schedules itself, to appear while the app is closed."""

    type: ReminderType
    trigger_at: datetime
    match_id: UUID
    home_club_name: str
    away_club_name: str
    start_at: datetime
    venue_name: str


class RemindersResponse(Schema):
    reminders: list[Reminder]
