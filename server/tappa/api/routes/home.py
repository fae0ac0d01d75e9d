from typing import Annotated

from fastapi import APIRouter, Query

from tappa.api.dependencies import CurrentUser, Now, Session
from tappa.api.transactions import TransactionalRoute
from tappa.discovery.schemas import AreaQuery
from tappa.home_feed import service
from tappa.home_feed.schemas import HomeResponse

router = APIRouter(tags=["home"], route_class=TransactionalRoute)


@router.get("/home")
async def get_home(
    query: Annotated[AreaQuery, Query()], session: Session, current_user: CurrentUser, now: Now
) -> HomeResponse:
    return await service.get_home(session, area=query, user_id=current_user.id, now=now)
