"""Blocking, with its effects on invites, challenges and shared phone numbers."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.models import Block
from tappa.challenges.closing import close_blocked_challenges
from tappa.clubs.pending_memberships import withdraw_pending_memberships
from tappa.core.errors import InvalidInputError, NotFoundError
from tappa.core.pagination import (
    Page,
    PageQuery,
    TimestampCursor,
    build_page,
    build_page_parameters,
    paginate_by_timestamp,
)
from tappa.matches.phone_sharing import end_phone_sharing_between
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType
from tappa.user_blocking.schemas import BlockedUser
from tappa.users.models import User


async def block_user(
    session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    if blocked_id == blocker_id:
        raise InvalidInputError("user_id is the current user")
    blocked_user = await session.get(User, blocked_id)
    if blocked_user is None or not blocked_user.has_profile:
        raise NotFoundError("user_id does not exist")
    if await session.get(Block, (blocker_id, blocked_id)):
        return

    session.add(Block(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now))
    await withdraw_pending_memberships(session, blocker_id, blocked_id)
    await close_blocked_challenges(session, blocker_id=blocker_id, blocked_id=blocked_id, now=now)
    await end_phone_sharing_between(session, blocker_id, blocked_id)
    await publish_event(session, EventType.RESYNC, user_ids=[blocker_id])


async def unblock_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    block = await session.get(Block, (blocker_id, blocked_id))
    if block:
        await session.delete(block)
        await publish_event(session, EventType.RESYNC, user_ids=[blocker_id])


async def list_blocked_users(
    session: AsyncSession, *, blocker_id: UUID, query: PageQuery
) -> Page[BlockedUser]:
    statement = paginate_by_timestamp(
        select(User.id, User.display_name, Block.created_at)
        .join(Block, col(Block.blocked_id) == User.id)
        .where(Block.blocker_id == blocker_id),
        timestamp_column=col(Block.created_at),
        id_column=col(Block.blocked_id),
        newest_first=True,
    )
    return build_page(
        [
            BlockedUser.model_validate(row)
            for row in await session.exec(statement, params=build_page_parameters(query))
        ],
        limit=query.limit,
        build_item=lambda user: user,
        build_cursor=lambda user: TimestampCursor(timestamp=user.created_at, id=user.id),
    )
