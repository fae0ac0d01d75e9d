from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.models import Block
from tappa.clubs.membership_queries import IS_CAPTAIN
from tappa.clubs.models import Membership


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
