"""The values with which a club's next challenge form starts."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.captains import get_captained_club
from tappa.challenges.models import Challenge
from tappa.challenges.schemas import ChallengeDefaultsResponse, Venue
from tappa.core.text import build_name_key
from tappa.matches.filters import NEWEST_FIRST, build_club_filter
from tappa.matches.models import Match
from tappa.matches.terms import MatchTerms

HISTORY_ROW_COUNT = 20
MAX_RECENT_VENUE_COUNT = 5


async def get_challenge_defaults(
    session: AsyncSession, *, club_id: UUID, user_id: UUID
) -> ChallengeDefaultsResponse:
    club = await get_captained_club(session, club_id=club_id, user_id=user_id)
    challenges = await _list_latest_challenges(session, club.id)
    matches = await _list_latest_matches(session, club.id)
    posted_terms = (
        MatchTerms.model_validate(challenge)
        for challenge in challenges
        if challenge.parent_challenge_id is None and not challenge.is_repost
    )
    return ChallengeDefaultsResponse(
        last_terms=next(posted_terms, None),
        recent_venues=_list_distinct_venues([*challenges, *matches])[:MAX_RECENT_VENUE_COUNT],
    )


async def _list_latest_challenges(session: AsyncSession, club_id: UUID) -> Sequence[Challenge]:
    statement = (
        select(Challenge)
        .where(Challenge.from_club_id == club_id)
        .order_by(col(Challenge.created_at).desc())
        .limit(HISTORY_ROW_COUNT)
    )
    return (await session.exec(statement)).all()


async def _list_latest_matches(session: AsyncSession, club_id: UUID) -> Sequence[Match]:
    statement = (
        select(Match)
        .where(build_club_filter(club_id))
        .order_by(*NEWEST_FIRST)
        .limit(HISTORY_ROW_COUNT)
    )
    return (await session.exec(statement)).all()


def _list_distinct_venues(rows: Sequence[Challenge | Match]) -> list[Venue]:
    venues_by_name_key: dict[str, Venue] = {}
    for row in rows:
        venues_by_name_key.setdefault(build_name_key(row.venue_name), Venue.model_validate(row))
    return list(venues_by_name_key.values())
