"""Which challenges a viewer may see."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tappa.challenges.models import IS_OPEN_CHALLENGE, Challenge, ChallengeDecline
from tappa.clubs.membership_queries import IS_CAPTAIN, select_user_club_ids
from tappa.clubs.models import Club, Membership
from tappa.clubs.visibility import IS_LISTED_CLUB, build_club_visibility_filter
from tappa.core.errors import NotFoundError
from tappa.matches.terms import MIN_LEAD_TIME

# A challenge with the club that sent it and the club that it is directed at.
ChallengeRow = tuple[Challenge, Club, Club | None]

ToClub = aliased(Club, name="to_club")


def select_visible_challenges(viewer_id: UUID) -> Select[Challenge, Club, Club]:
    """Select the ChallengeRows that the viewer may see. `Club` is the club that sent each."""
    own_club_ids = select_user_club_ids(viewer_id).correlate(None)
    is_addressed_to_viewer = or_(
        col(Challenge.to_club_id).is_(None), col(Challenge.to_club_id).in_(own_club_ids)
    )
    return (
        select(Challenge, Club, ToClub)
        .join(Club, col(Club.id) == Challenge.from_club_id)
        .outerjoin(ToClub, col(ToClub.id) == Challenge.to_club_id)
        .where(
            build_club_visibility_filter(viewer_id),
            or_(
                col(Challenge.from_club_id).in_(own_club_ids),
                and_(is_addressed_to_viewer, col(Challenge.hidden_reason).is_(None)),
            ),
        )
    )


async def get_visible_challenge_row(
    session: AsyncSession, *, challenge_id: UUID, viewer_id: UUID
) -> ChallengeRow:
    statement = select_visible_challenges(viewer_id).where(Challenge.id == challenge_id)
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError("challenge_id does not exist")
    return row


def build_unexpired_filter(now: datetime) -> ColumnElement[bool]:
    return and_(IS_OPEN_CHALLENGE, col(Challenge.start_at) > now + MIN_LEAD_TIME)


def build_listed_challenge_filter(viewer_id: UUID, now: datetime) -> ColumnElement[bool]:
    """Narrow `select_visible_challenges` to those that Discover and Home offer to the viewer."""
    return and_(
        build_unexpired_filter(now),
        col(Challenge.to_club_id).is_(None),
        col(Challenge.hidden_reason).is_(None),
        IS_LISTED_CLUB,
        _build_undeclined_filter(viewer_id),
    )


def _build_undeclined_filter(viewer_id: UUID) -> ColumnElement[bool]:
    """A decline hides a challenge from a club's members, unless they captain another club too."""
    own_club_ids = select_user_club_ids(viewer_id)
    declined_challenge_ids = select(ChallengeDecline.challenge_id).where(
        col(ChallengeDecline.club_id).in_(own_club_ids.correlate(None))
    )
    declining_club_ids = (
        select(ChallengeDecline.club_id)
        .where(ChallengeDecline.challenge_id == Challenge.id)
        .correlate(Challenge)
    )
    undecided_club_ids = own_club_ids.where(
        IS_CAPTAIN, col(Membership.club_id).not_in(declining_club_ids)
    )
    return or_(col(Challenge.id).not_in(declined_challenge_ids), undecided_club_ids.exists())
