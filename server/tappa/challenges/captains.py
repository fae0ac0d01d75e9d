from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.models import Block
from tappa.clubs.membership_queries import IS_CAPTAIN, list_user_clubs
from tappa.clubs.models import CAPTAIN_ROLES, Club, Membership
from tappa.core.errors import ForbiddenError


async def list_captained_clubs(session: AsyncSession, user_id: UUID) -> list[Club]:
    rows = await list_user_clubs(session, user_id)
    return [club for club, membership in rows if membership.role in CAPTAIN_ROLES]


async def get_captained_club(session: AsyncSession, *, club_id: UUID, user_id: UUID) -> Club:
    for club in await list_captained_clubs(session, user_id):
        if club.id == club_id:
            return club
    raise ForbiddenError(f"user_id={user_id} is not a captain of club_id={club_id}")


async def get_blocked_club_ids(session: AsyncSession, club_id: UUID) -> set[UUID]:
    """Return the clubs that have a captain who shares a block with a captain of `club_id`."""
    captain_ids = (
        select(Membership.user_id).where(Membership.club_id == club_id, IS_CAPTAIN).correlate(None)
    )
    blocked_user_ids = union_all(
        select(Block.blocked_id).where(col(Block.blocker_id).in_(captain_ids)),
        select(Block.blocker_id).where(col(Block.blocked_id).in_(captain_ids)),
    )
    statement = select(Membership.club_id).where(
        IS_CAPTAIN, col(Membership.user_id).in_(blocked_user_ids)
    )
    return set(await session.exec(statement))
