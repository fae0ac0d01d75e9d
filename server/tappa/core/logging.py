import traceback

import httpx2
import psycopg
import structlog
from asgi_correlation_id import correlation_id
from structlog.typing import EventDict, WrappedLogger

logger = structlog.get_logger()


def configure_logging() -> None:
    """Write one JSON object per line to standard output."""
    structlog.configure(
        processors=[
            _add_request_id,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ]
    )


def log_error(event: str, error: BaseException) -> None:
    """Log `error` without its message, which can quote a phone number or coordinates."""
    details: dict[str, object] = {
        "error_type": type(error).__name__,
        "traceback": "".join(traceback.format_tb(error.__traceback__)),
    }
    if isinstance(error.__cause__, psycopg.Error):
        details["sqlstate"] = error.__cause__.sqlstate
        details["constraint"] = error.__cause__.diag.constraint_name
    if isinstance(error, httpx2.HTTPStatusError):
        details["upstream_status"] = error.response.status_code
    logger.error(event, **details)


def _add_request_id(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    return {**event, "request_id": correlation_id.get()}
