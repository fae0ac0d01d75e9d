from fastapi import APIRouter

from tappa.api.transactions import TransactionalRoute

router = APIRouter(tags=["memberships"], route_class=TransactionalRoute)
