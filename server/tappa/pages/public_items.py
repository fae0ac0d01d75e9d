"""What a shared link shows without a session.

The results hold no player, and no note or description, in which captains often name players.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import Challenge
from tappa.challenges.schemas import ChallengeSummary
from tappa.challenges.summaries import build_challenge_summary
from tappa.clubs.models import Club
from tappa.clubs.schemas import ClubSummary
from tappa.clubs.visibility import IS_LISTED_CLUB
from tappa.core.errors import NotFoundError
from tappa.matches.models import Match
from tappa.matches.summaries import MatchSummary, build_match_summary


class PublicClub(ClubSummary):
    recruiting: bool
    wins: int
    losses: int
    draws: int


async def get_public_club(session: AsyncSession, club_id: UUID) -> PublicClub:
    return PublicClub.model_validate(await _get_listed_club(session, col(Club.id) == club_id))


async def get_inviting_club(session: AsyncSession, invite_code: str) -> PublicClub:
    club = await _get_listed_club(session, col(Club.invite_code) == invite_code)
    return PublicClub.model_validate(club)


async def get_public_challenge(
    session: AsyncSession, challenge_id: UUID, now: datetime
) -> ChallengeSummary:
    challenge = await session.get(Challenge, challenge_id)
    if challenge is None or challenge.to_club_id or challenge.hidden_reason:
        raise NotFoundError("challenge_id does not exist or is not public")
    club = await _get_listed_club(session, col(Club.id) == challenge.from_club_id)
    return build_challenge_summary((challenge, club, None), now)


async def get_public_match(session: AsyncSession, match_id: UUID) -> MatchSummary:
    match = await session.get(Match, match_id)
    if match is None:
        raise NotFoundError("match_id does not exist")
    home_club = await _get_listed_club(session, col(Club.id) == match.home_club_id)
    away_club = await _get_listed_club(session, col(Club.id) == match.away_club_id)
    return build_match_summary(match, home_club, away_club)


async def _get_listed_club(session: AsyncSession, condition: ColumnElement[bool]) -> Club:
    club = (await session.exec(select(Club).where(condition, IS_LISTED_CLUB))).first()
    if club is None:
        raise NotFoundError("The club does not exist or is not listed")
    return club
