from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tappa.api.dependencies import Context, CurrentUser, Idempotency, Now, PostingUser, Session
from tappa.api.rate_limits import INVITE_CODE_RATE_LIMIT
from tappa.api.transactions import TransactionalRoute
from tappa.club_archival.service import archive_own_club
from tappa.clubs import invite_links, service
from tappa.clubs.schemas import ClubRequest, InviteCodeQuery
from tappa.leaderboards.club_rankings import move_club_rankings
from tappa.profiles.club_detail import get_club_detail
from tappa.profiles.club_schemas import ClubResponse

router = APIRouter(tags=["clubs"], route_class=TransactionalRoute)


@router.post("/clubs", status_code=HTTPStatus.CREATED)
async def create_club(
    body: ClubRequest,
    session: Session,
    current_user: PostingUser,
    idempotency: Idempotency,
    now: Now,
) -> ClubResponse:
    club_id = await idempotency.create_once(
        lambda: service.create_club(session, request=body, current_user=current_user, now=now)
    )
    return await get_club_detail(session, club_id, current_user, now)


@router.get("/clubs/{club_id}")
async def get_club(
    club_id: UUID, session: Session, current_user: CurrentUser, now: Now
) -> ClubResponse:
    return await get_club_detail(session, club_id, current_user, now)


@router.put("/clubs/{club_id}")
async def update_club(
    club_id: UUID, body: ClubRequest, session: Session, current_user: PostingUser, now: Now
) -> ClubResponse:
    club = await service.update_club(
        session, club_id=club_id, request=body, current_user=current_user
    )
    await move_club_rankings(session, club)
    return await get_club_detail(session, club_id, current_user, now)


@router.post("/clubs/{club_id}/archive", status_code=HTTPStatus.NO_CONTENT)
async def archive_club(
    club_id: UUID, session: Session, current_user: CurrentUser, now: Now
) -> None:
    await archive_own_club(session, club_id=club_id, current_user=current_user, now=now)


@router.get("/invite-link")
async def get_club_by_invite_code(
    query: Annotated[InviteCodeQuery, Query()],
    context: Context,
    session: Session,
    current_user: CurrentUser,
    now: Now,
) -> ClubResponse:
    context.rate_limiter.count_request(INVITE_CODE_RATE_LIMIT, str(current_user.id))
    club_id = await invite_links.resolve_invite_code(
        session, code=query.code, viewer_id=current_user.id
    )
    return await get_club_detail(session, club_id, current_user, now)


@router.delete("/clubs/{club_id}/invite-link", status_code=HTTPStatus.NO_CONTENT)
async def revoke_invite_code(
    club_id: UUID,
    query: Annotated[InviteCodeQuery, Query()],
    session: Session,
    current_user: PostingUser,
) -> None:
    await invite_links.revoke_invite_code(
        session, club_id=club_id, code=query.code, current_user=current_user
    )
