"""Which clubs a viewer may see."""

from uuid import UUID

from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import BLOCKED_USER_IDS
from tappa.clubs.membership_queries import IS_CAPTAIN, select_user_club_ids
from tappa.clubs.models import Club, Membership
from tappa.core.errors import NotFoundError
from tappa.core.statements import CLUB_ID, VIEWER_ID

# Discover, search, leaderboards and public pages show only these clubs.
IS_LISTED_CLUB = and_(col(Club.archived_at).is_(None), col(Club.hidden_reason).is_(None))

# correlate(None) keeps each subquery independent of an outer query that joins Membership.
VIEWER_CLUB_IDS = select_user_club_ids(VIEWER_ID).correlate(None)
BLOCKED_CLUB_IDS = (
    select(Membership.club_id)
    .where(IS_CAPTAIN, col(Membership.user_id).in_(BLOCKED_USER_IDS))
    .correlate(None)
)

# The viewer's own clubs, and those that are not hidden and have no blocked captain.
IS_VISIBLE_CLUB = or_(
    col(Club.id).in_(VIEWER_CLUB_IDS),
    and_(col(Club.hidden_reason).is_(None), col(Club.id).not_in(BLOCKED_CLUB_IDS)),
)

SELECT_VISIBLE_CLUB = select(Club).where(Club.id == CLUB_ID, IS_VISIBLE_CLUB)


async def find_visible_club(
    session: AsyncSession, *, club_id: UUID, viewer_id: UUID
) -> Club | None:
    parameters = {"club_id": club_id, "viewer_id": viewer_id}
    return (await session.exec(SELECT_VISIBLE_CLUB, params=parameters)).first()


async def get_visible_club(session: AsyncSession, *, club_id: UUID, viewer_id: UUID) -> Club:
    club = await find_visible_club(session, club_id=club_id, viewer_id=viewer_id)
    if club is None:
        raise NotFoundError("club_id does not exist")
    return club
