from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from tappa.api.dependencies import Session
from tappa.api.transactions import TransactionalRoute
from tappa.core.schemas import Schema

router = APIRouter(tags=["health"], route_class=TransactionalRoute)


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: Session) -> HealthResponse:
    await session.exec(select(1))
    return HealthResponse(status="ok")
