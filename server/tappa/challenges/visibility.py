"""Which challenges a viewer may see."""

from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import IS_OPEN_CHALLENGE, Challenge, ChallengeDecline
from tappa.clubs.membership_queries import select_captained_club_ids
from tappa.clubs.models import Club, Membership
from tappa.clubs.visibility import IS_LISTED_CLUB, IS_VISIBLE_CLUB, VIEWER_CLUB_IDS
from tappa.core.errors import NotFoundError
from tappa.core.pagination import SelectT
from tappa.core.statements import CHALLENGE_ID, NOW, VIEWER_ID
from tappa.matches.terms import MIN_LEAD_TIME

# A challenge with the club that sent it and the club that it is directed at.
ChallengeRow = tuple[Challenge, Club, Club | None]

ToClub = aliased(Club, name="to_club")

IS_ADDRESSED_TO_VIEWER = or_(
    col(Challenge.to_club_id).is_(None), col(Challenge.to_club_id).in_(VIEWER_CLUB_IDS)
)


def filter_visible_challenges(statement: SelectT) -> SelectT:
    """Join `Club`, which sent each challenge, and `ToClub`, and keep what the viewer may see."""
    return (
        statement.join(Club, col(Club.id) == Challenge.from_club_id)
        .outerjoin(ToClub, col(ToClub.id) == Challenge.to_club_id)
        .where(
            IS_VISIBLE_CLUB,
            or_(
                col(Challenge.from_club_id).in_(VIEWER_CLUB_IDS),
                and_(IS_ADDRESSED_TO_VIEWER, col(Challenge.hidden_reason).is_(None)),
            ),
        )
    )


# Selects ChallengeRows.
SELECT_VISIBLE_CHALLENGES = filter_visible_challenges(select(Challenge, Club, ToClub))
SELECT_VISIBLE_CHALLENGE = SELECT_VISIBLE_CHALLENGES.where(Challenge.id == CHALLENGE_ID)

DECLINED_CHALLENGE_IDS = select(ChallengeDecline.challenge_id).where(
    col(ChallengeDecline.club_id).in_(VIEWER_CLUB_IDS)
)
DECLINING_CLUB_IDS = (
    select(ChallengeDecline.club_id)
    .where(ChallengeDecline.challenge_id == Challenge.id)
    .correlate(Challenge)
)
UNDECIDED_CLUB_IDS = select_captained_club_ids(VIEWER_ID).where(
    col(Membership.club_id).not_in(DECLINING_CLUB_IDS)
)
# A decline hides a challenge from a club's members, unless they captain another club too.
IS_UNDECLINED = or_(col(Challenge.id).not_in(DECLINED_CHALLENGE_IDS), UNDECIDED_CLUB_IDS.exists())

IS_UNEXPIRED = and_(IS_OPEN_CHALLENGE, col(Challenge.start_at) > NOW + MIN_LEAD_TIME)

# Narrows SELECT_VISIBLE_CHALLENGES to those that Discover and Home offer to the viewer.
IS_LISTED_CHALLENGE = and_(
    IS_UNEXPIRED,
    col(Challenge.to_club_id).is_(None),
    col(Challenge.hidden_reason).is_(None),
    IS_LISTED_CLUB,
    IS_UNDECLINED,
)


async def get_visible_challenge_row(
    session: AsyncSession, *, challenge_id: UUID, viewer_id: UUID
) -> ChallengeRow:
    parameters = {"challenge_id": challenge_id, "viewer_id": viewer_id}
    row = (await session.exec(SELECT_VISIBLE_CHALLENGE, params=parameters)).first()
    if row is None:
        raise NotFoundError("challenge_id does not exist")
    return row
