from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import ClientDisconnect

from tappa.api.context import get_app_context
from tappa.core.errors import InvalidInputError

READ_METHODS = ("GET", "HEAD")


class TransactionalRoute(APIRoute):
    """Runs the dependencies and the endpoint in one session. A write commits before the response.

    A write may run more than once. Endpoints that send an SMS or handle files therefore use a
    plain route and open their own transactions.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_in_transaction(request: Request) -> Response:
            async def run_endpoint(session: AsyncSession) -> Response:
                request.state.session = session
                return await handle_request(request)

            database = (await get_app_context(request)).database
            if request.method in READ_METHODS:
                return await database.run_read(run_endpoint)
            await _receive_body(request)
            return await database.run_write(run_endpoint)

        return handle_request_in_transaction


async def _receive_body(request: Request) -> None:
    """Buffer the body first, so that a slow client holds no database connection."""
    try:
        await request.body()
    except ClientDisconnect as error:
        raise InvalidInputError("Connection closed before the end of the body") from error
