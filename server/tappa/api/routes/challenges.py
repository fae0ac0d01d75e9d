from fastapi import APIRouter

from tappa.api.transactions import TransactionalRoute

router = APIRouter(tags=["challenges"], route_class=TransactionalRoute)
