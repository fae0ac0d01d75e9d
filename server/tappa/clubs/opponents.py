"""Which clubs can arrange a match with each other."""

from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.models import Block
from tappa.clubs.membership_queries import IS_CAPTAIN, select_captain_ids
from tappa.clubs.models import Club, Membership
from tappa.clubs.visibility import IS_LISTED_CLUB
from tappa.core.statements import CLUB_ID

CAPTAIN_IDS = select_captain_ids(CLUB_ID)
USER_IDS_BLOCKED_WITH_CAPTAINS = union_all(
    select(Block.blocked_id).where(col(Block.blocker_id).in_(CAPTAIN_IDS)),
    select(Block.blocker_id).where(col(Block.blocked_id).in_(CAPTAIN_IDS)),
)
SELECT_BLOCKED_CLUB_IDS = select(Membership.club_id).where(
    IS_CAPTAIN, col(Membership.user_id).in_(USER_IDS_BLOCKED_WITH_CAPTAINS)
)


async def can_arrange_match(session: AsyncSession, club_id: UUID, opponent_id: UUID) -> bool:
    unlisted_ids = select(Club.id).where(col(Club.id).in_([club_id, opponent_id]), ~IS_LISTED_CLUB)
    if (await session.exec(unlisted_ids)).first():
        return False
    return opponent_id not in await get_blocked_club_ids(session, club_id)


async def get_blocked_club_ids(session: AsyncSession, club_id: UUID) -> set[UUID]:
    """Return the clubs that have a captain who shares a block with a captain of `club_id`."""
    return set(await session.exec(SELECT_BLOCKED_CLUB_IDS, params={"club_id": club_id}))
