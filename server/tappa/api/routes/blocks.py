from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tappa.api.dependencies import CurrentUser, Now, Session
from tappa.api.transactions import TransactionalRoute
from tappa.core.pagination import Page, PageQuery
from tappa.user_blocking import service
from tappa.user_blocking.schemas import BlockedUser

router = APIRouter(tags=["blocks"], route_class=TransactionalRoute)


@router.get("/blocks")
async def list_blocked_users(
    query: Annotated[PageQuery, Query()], session: Session, current_user: CurrentUser
) -> Page[BlockedUser]:
    return await service.list_blocked_users(session, blocker_id=current_user.id, query=query)


@router.put("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(user_id: UUID, session: Session, current_user: CurrentUser, now: Now) -> None:
    await service.block_user(session, blocker_id=current_user.id, blocked_id=user_id, now=now)


@router.delete("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: UUID, session: Session, current_user: CurrentUser) -> None:
    await service.unblock_user(session, blocker_id=current_user.id, blocked_id=user_id)
