import structlog
from structlog.typing import EventDict, WrappedLogger

from tappa.core.logging import configure_logging

POLLED_ROUTE_NAMES = {"list_logins", "get_last_sms"}


def configure_development_logging() -> None:
    """Log as production does, except for the requests with which the preview's panel polls."""
    configure_logging()
    structlog.configure(processors=[_drop_polling_request, *structlog.get_config()["processors"]])


def _drop_polling_request(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if event.get("route") in POLLED_ROUTE_NAMES:
        raise structlog.DropEvent
    return event
