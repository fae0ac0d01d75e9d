from fastapi import APIRouter

from tappa.api.transactions import TransactionalRoute

router = APIRouter(tags=["leaderboards"], route_class=TransactionalRoute)
