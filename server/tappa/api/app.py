from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from tappa.api.cache_control import NoStoreMiddleware
from tappa.api.errors import ERROR_RESPONSES, add_error_handlers
from tappa.api.request_log import RequestLogMiddleware
from tappa.api.routers import ROUTERS
from tappa.api.routes.realtime import event_router

MAX_BODY_BYTES = 64 * 1024
GZIP_LEVEL = 5


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Tappa API",
        version="1.0.0",
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        webhooks=event_router,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        # Spans would hold query strings, and with them the device location.
        telemetry={"tracing": False, "logs": False, "auto_configure": False},
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
