from uuid import UUID

from sqlalchemy import CTE, Insert, select
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club
from tappa.core.statements import SqlUuid
from tappa.leaderboards.models import ClubRanking
from tappa.leaderboards.replacement import build_replacement
from tappa.places.models import Place


def build_club_replacement(club_id: SqlUuid, totals: CTE) -> Insert:
    """Replace the rows of `club_id`. `totals` has club_id, period and wins."""
    new_rows = (
        select(totals.c.club_id, totals.c.period, totals.c.wins)
        .add_columns(col(Club.trust_score), col(Place.city_key), col(Club.lat), col(Club.lng))
        .join_from(totals, Club, col(Club.id) == totals.c.club_id)
        .join(Place)
        .where(col(Club.archived_at).is_(None))
        .cte()
    )
    return build_replacement(ClubRanking, col(ClubRanking.club_id) == club_id, new_rows)


async def move_club_rankings(session: AsyncSession, club: Club) -> None:
    locality = await session.get_one(Place, club.locality_id)
    await session.exec(
        update(ClubRanking)
        .where(col(ClubRanking.club_id) == club.id)
        .values(city_key=locality.city_key, lat=club.lat, lng=club.lng)
    )


async def delete_club_rankings(session: AsyncSession, club_id: UUID) -> None:
    await session.exec(delete(ClubRanking).where(col(ClubRanking.club_id) == club_id))
