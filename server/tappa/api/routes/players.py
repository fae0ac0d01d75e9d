from uuid import UUID

from fastapi import APIRouter

from tappa.api.dependencies import CurrentUser, Session
from tappa.api.transactions import TransactionalRoute
from tappa.profiles.player_detail import get_player_detail
from tappa.profiles.player_schemas import PlayerResponse

router = APIRouter(tags=["players"], route_class=TransactionalRoute)


@router.get("/players/{player_id}")
async def get_player(
    player_id: UUID, session: Session, current_user: CurrentUser
) -> PlayerResponse:
    return await get_player_detail(session, player_id=player_id, viewer_id=current_user.id)
