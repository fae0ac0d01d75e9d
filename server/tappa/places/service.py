from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.geography import (
    Point,
    build_distance_meters,
    build_radius_filter,
    calculate_distance_km,
)
from tappa.places.errors import LocationOutsideIndiaError
from tappa.places.models import Place

MAX_LOCALITY_DISTANCE_KM = 100
NEARBY_LOCALITY_COUNT = 5

SELECT_NEAREST_LOCALITIES = (
    select(Place)
    .where(col(Place.is_locality))
    .where(build_radius_filter(col(Place.location), MAX_LOCALITY_DISTANCE_KM))
    .order_by(build_distance_meters(col(Place.location)))
    .limit(bindparam("limit"))
)


async def has_places(session: AsyncSession) -> bool:
    return (await session.exec(select(Place.id).limit(1))).first() is not None


async def list_nearest_localities(
    session: AsyncSession, point: Point, limit: int = NEARBY_LOCALITY_COUNT
) -> list[Place]:
    parameters = {"lat": point.lat, "lng": point.lng, "limit": limit}
    return list(await session.exec(SELECT_NEAREST_LOCALITIES, params=parameters))


async def get_nearest_locality(session: AsyncSession, point: Point) -> Place:
    localities = await list_nearest_localities(session, point, limit=1)
    if not localities:
        raise LocationOutsideIndiaError(
            f"No locality lies within {MAX_LOCALITY_DISTANCE_KM} km of the point"
        )
    return localities[0]


async def resolve_locality(session: AsyncSession, point: Point, locality_id: int | None) -> Place:
    """Return the place that the user chose if it is near `point`, or else the nearest locality."""
    place = await session.get(Place, locality_id) if locality_id else None
    if place and calculate_distance_km(point, place.point) <= MAX_LOCALITY_DISTANCE_KM:
        return place
    return await get_nearest_locality(session, point)
