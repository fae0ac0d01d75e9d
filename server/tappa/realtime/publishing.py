"""PostgreSQL delivers a NOTIFY on commit, so a rolled-back or retried transaction sends nothing."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.realtime.commands import CHANNEL_NAME, CloseSocketsCommand, Command, SendEventsCommand
from tappa.realtime.schemas import EventType, RealtimeEvent

# A NOTIFY payload must stay under 8,000 bytes, and one user's event takes up to 120.
MAX_EVENTS_PER_COMMAND = 60

NOTIFY_WORKERS = select(
    func.pg_notify(CHANNEL_NAME, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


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
    session: AsyncSession, *event_mappings: Mapping[UUID, RealtimeEvent]
) -> None:
    """Send the events of each mapping, which is keyed by user id, in one statement."""
    commands = []
    for events_by_user_id in event_mappings:
        entries = list(events_by_user_id.items())
        for start_index in range(0, len(entries), MAX_EVENTS_PER_COMMAND):
            batch = dict(entries[start_index : start_index + MAX_EVENTS_PER_COMMAND])
            commands.append(SendEventsCommand(events_by_user_id=batch))
    await _publish_commands(session, *commands)


async def close_sockets(
    session: AsyncSession, *, user_id: UUID, token_hash: str | None = None
) -> None:
    """Close the sockets of `user_id`: all of them, or those authenticated with `token_hash`."""
    await _publish_commands(session, CloseSocketsCommand(user_id=user_id, token_hash=token_hash))


async def _publish_commands(session: AsyncSession, *commands: Command) -> None:
    if payloads := [command.model_dump_json() for command in commands]:
        await session.exec(NOTIFY_WORKERS, params={"payloads": payloads})
