"""PostgreSQL delivers a NOTIFY on commit, so a rolled-back or retried transaction sends nothing."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.realtime.commands import CHANNEL_NAME, CloseSocketsCommand, Command, SendEventsCommand
from tappa.realtime.schemas import EventType, RealtimeEvent

# A NOTIFY payload must stay under 8,000 bytes, and one user's event takes up to 120.
MAX_EVENTS_PER_COMMAND = 60


async def publish_event(
    session: AsyncSession,
    event_type: EventType,
    *,
    user_ids: Iterable[UUID],
    ref_id: UUID | None = None,
) -> None:
    event = RealtimeEvent(type=event_type, ref_id=ref_id)
    await publish_user_events(session, dict.fromkeys(user_ids, event))


async def publish_user_events(
    session: AsyncSession, events_by_user_id: Mapping[UUID, RealtimeEvent]
) -> None:
    entries = list(events_by_user_id.items())
    for start_index in range(0, len(entries), MAX_EVENTS_PER_COMMAND):
        batch = dict(entries[start_index : start_index + MAX_EVENTS_PER_COMMAND])
        await _publish_command(session, SendEventsCommand(events_by_user_id=batch))


async def close_sockets(
    session: AsyncSession, *, user_id: UUID, token_hash: str | None = None
) -> None:
    """Close the sockets of `user_id`: all of them, or those authenticated with `token_hash`."""
    await _publish_command(session, CloseSocketsCommand(user_id=user_id, token_hash=token_hash))


async def _publish_command(session: AsyncSession, command: Command) -> None:
    await session.exec(select(func.pg_notify(CHANNEL_NAME, command.model_dump_json())))
