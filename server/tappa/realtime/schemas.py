"""The messages of the WebSocket protocol."""

from enum import IntEnum, StrEnum
from typing import Literal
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
    AVAILABILITY_CHANGED = "availability_changed"


class RealtimeEvent(Schema):
    """Names what changed. The client reads the data itself over HTTP."""

    type: EventType
    ref_id: UUID | None = None


class ReadyEvent(RealtimeEvent):
    """No event was published for the user in the last `idle_ms`, so newer data is current."""

    idle_ms: int


class AuthenticateMessage(Schema):
    """The client's first message. A token in the URL would be written to proxy logs."""

    type: Literal["authenticate"]
    token: str


class PingMessage(Schema):
    """The client's heartbeat. The JavaScript WebSocket API does not expose ping frames."""

    type: Literal["ping"]


class CloseCode(IntEnum):
    """4000 plus the equivalent HTTP status."""

    INVALID_MESSAGE = 4400
    UNAUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408
    RATE_LIMITED = 4429
    UNAVAILABLE = 4503
