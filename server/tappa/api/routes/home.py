from fastapi import APIRouter

from tappa.api.transactions import TransactionalRoute

router = APIRouter(tags=["home"], route_class=TransactionalRoute)
