import gc
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Any

import httpx2
from fastapi import FastAPI

from tappa.api.app import create_api
from tappa.api.context import AppContext
from tappa.api.rate_limits import RateLimiter
from tappa.auth.sms import HttpSmsGateway, SmsGateway, SmsSettings
from tappa.core.clock import Clock, SystemClock
from tappa.core.database import Database
from tappa.core.logging import configure_logging
from tappa.core.settings import Settings
from tappa.jobs.scheduler import run_scheduler
from tappa.media.storage import PhotoStorage
from tappa.realtime.listener import run_listener
from tappa.realtime.subscriptions import SubscriptionRegistry

GC_ALLOCATION_THRESHOLD = 10_000

UVICORN_OPTIONS: dict[str, Any] = {
    # The access log would print query strings, and with them the device location.
    "access_log": False,
    "server_header": False,
    "ws_max_size": 4096,
    # Compression more than doubles the memory of an idle socket.
    "ws_per_message_deflate": False,
    "timeout_graceful_shutdown": 15,
    # With the default of 5 seconds, a busy machine kills each worker during its imports.
    "timeout_worker_healthcheck": 60,
}


def create_app(settings: Settings, sms_gateway: SmsGateway, clock: Clock) -> FastAPI:
    database = Database(settings.database_url, pool_size=settings.database_pool_size)
    subscriptions = SubscriptionRegistry()

    @asynccontextmanager
    async def run_background_services(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(database.aclose)
            await stack.enter_async_context(run_listener(settings.database_url, subscriptions))
            if settings.scheduler_enabled:
                stack.enter_context(run_scheduler(database, clock))
            yield

    app = create_api(lifespan=run_background_services)
    app.state.context = AppContext(
        settings=settings,
        clock=clock,
        database=database,
        sms_gateway=sms_gateway,
        photo_storage=PhotoStorage(settings.media_storage_url),
        rate_limiter=RateLimiter(),
        subscriptions=subscriptions,
    )
    return app


def configure_garbage_collector() -> None:
    """With the defaults, collections take a tenth of a busy worker's CPU time."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_production_app() -> FastAPI:
    configure_logging()
    configure_garbage_collector()
    sms_gateway = HttpSmsGateway(SmsSettings(), httpx2.AsyncClient())
    return create_app(Settings(), sms_gateway, SystemClock())
