from typing import Annotated

from fastapi import APIRouter, Depends, Query

from tappa.api.dependencies import Session, get_current_user
from tappa.api.transactions import TransactionalRoute
from tappa.core.geography import Latitude, Longitude, Point, calculate_distance_km
from tappa.core.pagination import Page
from tappa.places import search, service
from tappa.places.schemas import NearbyLocalityResponse, PlaceResponse, PlaceSearchQuery

router = APIRouter(
    tags=["places"], route_class=TransactionalRoute, dependencies=[Depends(get_current_user)]
)


@router.get("/places")
async def search_places(
    query: Annotated[PlaceSearchQuery, Query()], session: Session
) -> Page[PlaceResponse]:
    """The best matches for a name or PIN code, as one page. `lat` and `lng` favour nearby ones."""
    places = await search.search_places(session, text=query.q, origin=query.origin)
    return Page(items=[PlaceResponse.model_validate(place) for place in places], next_cursor=None)


@router.get("/places/nearest")
async def list_nearest_localities(
    lat: Latitude, lng: Longitude, session: Session
) -> Page[NearbyLocalityResponse]:
    """The five nearest localities, nearest first. Empty for a point far from India."""
    point = Point(lat, lng)
    items = [
        NearbyLocalityResponse(
            place=PlaceResponse.model_validate(locality),
            distance_km=calculate_distance_km(point, locality.point),
        )
        for locality in await service.list_nearest_localities(session, point)
    ]
    return Page(items=items, next_cursor=None)
