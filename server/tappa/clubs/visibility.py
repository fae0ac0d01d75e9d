"""Which clubs a viewer may see."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import select_blocked_user_ids
from tappa.clubs.membership_queries import IS_CAPTAIN, select_user_club_ids
from tappa.clubs.models import Club, Membership
from tappa.core.errors import NotFoundError

# Discover, search, leaderboards and public pages show only these clubs.
IS_LISTED_CLUB = and_(col(Club.archived_at).is_(None), col(Club.hidden_reason).is_(None))


def build_club_visibility_filter(viewer_id: UUID) -> ColumnElement[bool]:
    """Match the viewer's own clubs, and those that are not hidden and have no blocked captain."""
    # correlate(None) keeps each subquery independent of an outer query that joins Membership.
    own_club_ids = select_user_club_ids(viewer_id).correlate(None)
    blocked_club_ids = (
        select(Membership.club_id)
        .where(IS_CAPTAIN, col(Membership.user_id).in_(select_blocked_user_ids(viewer_id)))
        .correlate(None)
    )
    return or_(
        col(Club.id).in_(own_club_ids),
        and_(col(Club.hidden_reason).is_(None), col(Club.id).not_in(blocked_club_ids)),
    )


async def get_visible_club(session: AsyncSession, *, club_id: UUID, viewer_id: UUID) -> Club:
    statement = select(Club).where(Club.id == club_id, build_club_visibility_filter(viewer_id))
    club = (await session.exec(statement)).first()
    if club is None:
        raise NotFoundError("club_id does not exist")
    return club
