from fastapi import APIRouter

from tappa.api.transactions import TransactionalRoute

router = APIRouter(tags=["matches"], route_class=TransactionalRoute)
