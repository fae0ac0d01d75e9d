"""The development server on a scratch database, with the routes that the browser tests need."""

import asyncio
from contextlib import aclosing
from tempfile import TemporaryDirectory

from fastapi import APIRouter
from pydantic import AwareDatetime

from dev.clock import AdjustableClock
from dev.database import create_scratch_database, delete_user_data
from dev.places import load_district_places
from dev.seed.loading import load_seed_if_empty
from dev.server import PUBLIC_URL, create_dev_app, serve_app
from dev.settings import build_development_settings
from tappa.api.dependencies import Context
from tappa.auth.phone import Phone
from tappa.core.database import Database
from tappa.core.schemas import Schema
from tappa.main import configure_garbage_collector
from tappa.moderation.roles import set_moderator_role

DISTRICTS = ["Barabanki", "Pune"]


class ResetRequest(Schema):
    now: AwareDatetime


class ModeratorRequest(Schema):
    phone: Phone


def create_e2e_router(clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/reset")
    async def reset_server(body: ResetRequest, context: Context) -> None:
        await delete_user_data(context.database)
        clock.set_time(body.now)

    @router.post("/seed")
    async def load_seed(context: Context) -> None:
        await load_seed_if_empty(context.database, clock.get_time())

    @router.post("/moderators")
    async def grant_moderator_role(body: ModeratorRequest, context: Context) -> None:
        await context.database.run_write(
            lambda session: set_moderator_role(session, phone=body.phone, is_moderator=True)
        )

    return router


async def load_test_places(database_url: str) -> None:
    async with aclosing(Database(database_url)) as database:
        await load_district_places(database, DISTRICTS)


def serve_scratch_api() -> None:
    with create_scratch_database() as database_url, TemporaryDirectory() as media_directory:
        asyncio.run(load_test_places(database_url))
        settings = build_development_settings(
            database_url=database_url,
            media_storage_url=media_directory,
            public_url=PUBLIC_URL,
            # A scheduled job could write during a reset. Advancing the clock runs the jobs.
            scheduler_enabled=False,
        )
        clock = AdjustableClock()
        app = create_dev_app(settings, clock)
        app.include_router(create_e2e_router(clock))
        serve_app(app, log_level="warning")


if __name__ == "__main__":
    configure_garbage_collector()
    serve_scratch_api()
