from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.lists import IS_SENT, list_challenges_awaiting_answer
from tappa.challenges.visibility import IS_UNEXPIRED
from tappa.clubs.models import CAPTAIN_ROLES, Club, Membership, MembershipStatus
from tappa.clubs.pending_memberships import list_received_invites, list_received_join_requests
from tappa.clubs.schemas import MAX_PENDING_LIST_LENGTH, ClubSummary
from tappa.clubs.visibility import IS_VISIBLE_CLUB
from tappa.core.statements import VIEWER_ID
from tappa.discovery.challenges import list_nearby_challenges
from tappa.discovery.clubs import count_recruiting_clubs
from tappa.discovery.schemas import AreaQuery, NearbyChallengesQuery
from tappa.home_feed.schemas import HomeResponse
from tappa.matches.tasks import list_match_tasks
from tappa.matches.user_matches import MatchPeriod, UserMatchesQuery, list_user_matches

UPCOMING_MATCHES_QUERY = UserMatchesQuery(period=MatchPeriod.UPCOMING, limit=5)
RECENT_MATCHES_QUERY = UserMatchesQuery(period=MatchPeriod.PAST, limit=3)
NEARBY_CHALLENGE_COUNT = 5

SELECT_MEMBERSHIP_KINDS = select(col(Membership.status), col(Membership.role)).where(
    Membership.user_id == VIEWER_ID
)
SELECT_REQUESTED_CLUBS = (
    select(Club)
    .join(Membership)
    .where(Membership.user_id == VIEWER_ID, Membership.status == MembershipStatus.REQUESTED)
    .where(IS_VISIBLE_CLUB)
    .order_by(col(Membership.created_at).desc(), col(Club.id))
    .limit(MAX_PENDING_LIST_LENGTH)
)
SELECT_SENT_CHALLENGE_COUNT = select(func.count()).where(IS_SENT, IS_UNEXPIRED)


async def get_home(
    session: AsyncSession, *, area: AreaQuery, user_id: UUID, now: datetime
) -> HomeResponse:
    query = NearbyChallengesQuery(**dict(area), limit=NEARBY_CHALLENGE_COUNT)
    challenges = await list_nearby_challenges(session, query=query, viewer_id=user_id, now=now)
    home = HomeResponse(nearby_challenges=challenges.items)
    await _add_membership_sections(session, home, user_id, now)
    if not home.upcoming_matches and not home.recent_matches:
        home.recruiting_club_count = await count_recruiting_clubs(
            session, area=area, viewer_id=user_id
        )
    return home


async def _add_membership_sections(
    session: AsyncSession, home: HomeResponse, user_id: UUID, now: datetime
) -> None:
    """Query only the sections that the user's memberships can fill."""
    parameters = {"viewer_id": user_id}
    memberships = (await session.exec(SELECT_MEMBERSHIP_KINDS, params=parameters)).all()
    statuses = {status for status, _ in memberships}
    if MembershipStatus.INVITED in statuses:
        home.invites = await list_received_invites(session, user_id)
    if MembershipStatus.REQUESTED in statuses:
        clubs = await session.exec(SELECT_REQUESTED_CLUBS, params=parameters)
        home.requested_clubs = [ClubSummary.model_validate(club) for club in clubs]
    if MembershipStatus.ACTIVE in statuses:
        await _add_matches(session, home, user_id, now)
    if any(role in CAPTAIN_ROLES for _, role in memberships):
        await _add_captain_sections(session, home, user_id, now)


async def _add_matches(
    session: AsyncSession, home: HomeResponse, user_id: UUID, now: datetime
) -> None:
    page = await list_user_matches(session, user_id=user_id, query=UPCOMING_MATCHES_QUERY, now=now)
    home.upcoming_matches = page.items
    if not home.upcoming_matches:
        page = await list_user_matches(
            session, user_id=user_id, query=RECENT_MATCHES_QUERY, now=now
        )
        home.recent_matches = page.items


async def _add_captain_sections(
    session: AsyncSession, home: HomeResponse, user_id: UUID, now: datetime
) -> None:
    home.join_requests = await list_received_join_requests(session, user_id)
    home.received_challenges = await list_challenges_awaiting_answer(
        session, user_id=user_id, now=now
    )
    parameters = {"viewer_id": user_id, "now": now}
    sent_counts = await session.exec(SELECT_SENT_CHALLENGE_COUNT, params=parameters)
    home.sent_challenge_count = sent_counts.one()
    home.match_tasks = await list_match_tasks(session, user_id=user_id, now=now)
