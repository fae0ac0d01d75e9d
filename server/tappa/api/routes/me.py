from fastapi import APIRouter

from tappa.api.dependencies import CurrentUser, Now, Session
from tappa.api.transactions import TransactionalRoute
from tappa.leaderboards.player_rankings import move_player_rankings
from tappa.profiles.current_user import CurrentUserResponse, build_current_user_response
from tappa.users import service
from tappa.users.schemas import ProfileRequest

router = APIRouter(tags=["me"], route_class=TransactionalRoute)


@router.get("/me")
async def get_current_user(
    session: Session, current_user: CurrentUser, now: Now
) -> CurrentUserResponse:
    return await build_current_user_response(session, current_user, now)


@router.put("/me/profile")
async def update_profile(
    body: ProfileRequest, session: Session, current_user: CurrentUser, now: Now
) -> CurrentUserResponse:
    await service.update_profile(session, user=current_user, profile=body, now=now)
    await move_player_rankings(session, current_user)
    return await build_current_user_response(session, current_user, now)
