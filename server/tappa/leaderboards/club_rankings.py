from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import any_
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club
from tappa.core.statements import CLUB_IDS
from tappa.leaderboards.models import ClubRanking, LeaderboardPeriod
from tappa.places.models import Place

SELECT_CITY_KEYS = select(Club.id, Place.city_key).join(Place).where(Club.id == any_(CLUB_IDS))


async def save_club_rankings(
    session: AsyncSession,
    clubs: Sequence[Club],
    wins_by_club_id: Mapping[UUID, Mapping[LeaderboardPeriod, int]],
) -> None:
    """Replace the clubs' rows. `wins_by_club_id` omits a period with no completed match."""
    club_ids = [club.id for club in clubs]
    await delete_club_rankings(session, *club_ids)
    city_keys = dict((await session.exec(SELECT_CITY_KEYS, params={"club_ids": club_ids})).all())
    session.add_all(
        ClubRanking(
            club_id=club.id,
            period=period,
            trust_score=club.trust_score,
            wins=wins,
            city_key=city_keys[club.id],
            lat=club.lat,
            lng=club.lng,
        )
        for club in clubs
        if not club.is_archived
        for period, wins in wins_by_club_id[club.id].items()
    )


async def move_club_rankings(session: AsyncSession, club: Club) -> None:
    locality = await session.get_one(Place, club.locality_id)
    await session.exec(
        update(ClubRanking)
        .where(col(ClubRanking.club_id) == club.id)
        .values(city_key=locality.city_key, lat=club.lat, lng=club.lng)
    )


async def delete_club_rankings(session: AsyncSession, *club_ids: UUID) -> None:
    await session.exec(delete(ClubRanking).where(col(ClubRanking.club_id).in_(club_ids)))
