"""The messages of the WebSocket protocol."""

from enum import StrEnum
from uuid import UUID

from tappa.core.schemas import Schema


class EventType(StrEnum):
    # The socket is authenticated and receives every later event.
    READY = "ready"
    PONG = "pong"
    # Events may have been lost, so the client fetches its data again.
    RESYNC = "resync"

    NOTIFICATION_CREATED = "notification_created"
    NOTIFICATIONS_READ = "notifications_read"

    USER_CHANGED = "user_changed"
    CLUB_CHANGED = "club_changed"
    CHALLENGE_CHANGED = "challenge_changed"
    MATCH_CHANGED = "match_changed"


class RealtimeEvent(Schema):
    """Names what changed. The client reads the data itself over HTTP."""

    type: EventType
    ref_id: UUID | None = None
