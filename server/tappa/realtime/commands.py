"""The NOTIFY payloads with which a transaction reaches the sockets of every worker."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

from tappa.realtime.schemas import RealtimeEvent

CHANNEL_NAME = "realtime"


class SendEventsCommand(BaseModel):
    action: Literal["send"] = "send"
    events_by_user_id: dict[UUID, RealtimeEvent]


class CloseSocketsCommand(BaseModel):
    action: Literal["close"] = "close"
    user_id: UUID
    token_hash: str | None


Command = SendEventsCommand | CloseSocketsCommand
COMMAND_ADAPTER: TypeAdapter[Command] = TypeAdapter(
    Annotated[Command, Field(discriminator="action")]
)
