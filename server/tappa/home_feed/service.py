from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.lists import list_challenges_awaiting_answer
from tappa.clubs.membership_queries import list_captained_club_ids
from tappa.clubs.pending_memberships import list_received_invites, list_received_join_requests
from tappa.discovery.challenges import list_nearby_challenges
from tappa.discovery.clubs import count_recruiting_clubs
from tappa.discovery.schemas import AreaQuery, NearbyChallengesQuery
from tappa.home_feed.schemas import HomeResponse
from tappa.matches.tasks import list_match_tasks
from tappa.matches.user_matches import UserMatchesQuery, list_user_matches

UPCOMING_MATCH_COUNT = 5
NEARBY_CHALLENGE_COUNT = 5


async def get_home(
    session: AsyncSession, *, area: AreaQuery, user_id: UUID, now: datetime
) -> HomeResponse:
    upcoming_matches = await list_user_matches(
        session, user_id=user_id, query=UserMatchesQuery(limit=UPCOMING_MATCH_COUNT), now=now
    )
    nearby_challenges = await list_nearby_challenges(
        session,
        query=NearbyChallengesQuery(**dict(area), limit=NEARBY_CHALLENGE_COUNT),
        viewer_id=user_id,
        now=now,
    )
    home = HomeResponse(
        upcoming_matches=upcoming_matches.items,
        invites=await list_received_invites(session, user_id),
        join_requests=[],
        received_challenges=[],
        match_tasks=[],
        nearby_challenges=nearby_challenges.items,
        recruiting_club_count=0,
    )
    if await list_captained_club_ids(session, user_id):
        home.join_requests = await list_received_join_requests(session, user_id)
        home.received_challenges = await list_challenges_awaiting_answer(
            session, user_id=user_id, now=now
        )
        home.match_tasks = await list_match_tasks(session, user_id=user_id, now=now)
    if not home.upcoming_matches:
        home.recruiting_club_count = await count_recruiting_clubs(
            session, area=area, viewer_id=user_id
        )
    return home
