import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tappa.core.logging import logger


class RequestLogMiddleware:
    """Logs each request by its route name. A URL can hold coordinates or an invite code."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=scope["route"].name if "route" in scope else None,
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
