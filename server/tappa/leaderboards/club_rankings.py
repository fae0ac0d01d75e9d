from collections.abc import Mapping
from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club
from tappa.leaderboards.models import ClubRanking, LeaderboardPeriod
from tappa.places.models import Place


async def save_club_rankings(
    session: AsyncSession, club: Club, wins_by_period: Mapping[LeaderboardPeriod, int]
) -> None:
    """Replace the club's rows. `wins_by_period` omits a period with no completed match."""
    await delete_club_rankings(session, club.id)
    if club.is_archived:
        return

    locality = await session.get_one(Place, club.locality_id)
    session.add_all(
        ClubRanking(
            club_id=club.id,
            period=period,
            trust_score=club.trust_score,
            wins=wins,
            city_key=locality.city_key,
            lat=club.lat,
            lng=club.lng,
        )
        for period, wins in wins_by_period.items()
    )


async def move_club_rankings(session: AsyncSession, club: Club) -> None:
    locality = await session.get_one(Place, club.locality_id)
    await session.exec(
        update(ClubRanking)
        .where(col(ClubRanking.club_id) == club.id)
        .values(city_key=locality.city_key, lat=club.lat, lng=club.lng)
    )


async def delete_club_rankings(session: AsyncSession, club_id: UUID) -> None:
    await session.exec(delete(ClubRanking).where(col(ClubRanking.club_id) == club_id))
