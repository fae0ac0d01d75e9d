from fastapi import APIRouter

from tappa.api.transactions import TransactionalRoute

router = APIRouter(tags=["moderation"], route_class=TransactionalRoute)
