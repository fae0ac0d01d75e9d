"""Which clubs can arrange a match with each other."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, union_all
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.models import Block
from tappa.clubs.membership_queries import IS_CAPTAIN, select_captain_ids
from tappa.clubs.models import Club, Membership
from tappa.clubs.visibility import IS_LISTED_CLUB
from tappa.core.statements import CLUB_ID

OPPONENT_ID = bindparam("opponent_id", type_=Uuid())

CAPTAIN_IDS = select_captain_ids(CLUB_ID)
USER_IDS_BLOCKED_WITH_CAPTAINS = union_all(
    select(Block.blocked_id).where(col(Block.blocker_id).in_(CAPTAIN_IDS)),
    select(Block.blocker_id).where(col(Block.blocked_id).in_(CAPTAIN_IDS)),
)
SELECT_BLOCKED_CLUB_IDS = select(Membership.club_id).where(
    IS_CAPTAIN, col(Membership.user_id).in_(USER_IDS_BLOCKED_WITH_CAPTAINS)
)
UNLISTED_CLUB_IDS = select(Club.id).where(col(Club.id).in_([CLUB_ID, OPPONENT_ID]), ~IS_LISTED_CLUB)
SELECT_CAN_ARRANGE_MATCH = select(
    and_(~UNLISTED_CLUB_IDS.exists(), OPPONENT_ID.not_in(SELECT_BLOCKED_CLUB_IDS))
)


async def can_arrange_match(session: AsyncSession, club_id: UUID, opponent_id: UUID) -> bool:
    parameters = {"club_id": club_id, "opponent_id": opponent_id}
    return (await session.exec(SELECT_CAN_ARRANGE_MATCH, params=parameters)).one()


async def get_blocked_club_ids(session: AsyncSession, club_id: UUID) -> set[UUID]:
    """Return the clubs that have a captain who shares a block with a captain of `club_id`."""
    return set(await session.exec(SELECT_BLOCKED_CLUB_IDS, params={"club_id": club_id}))
