"""One app and one scratch database per test process. Every test starts with empty tables."""

import gc

import httpx2
import pytest

from dev.database import create_scratch_database, delete_user_data
from dev.settings import build_development_settings
from dev.sms import FakeSmsGateway
from tappa.clubs.models import ClubRole
from tappa.main import configure_garbage_collector, create_app
from tests.clock import START_TIME, FrozenClock
from tests.factories import create_captain, create_member, create_player
from tests.localities import BANER, insert_localities

BASE_URL = "https://tappa.test"


@pytest.hookimpl(wrapper=True)
def pytest_collection():
    """Exempt the test modules and the generated Schemathesis cases from garbage collection."""
    gc.disable()
    try:
        return (yield)
    finally:
        configure_garbage_collector()
        gc.enable()


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_scratch_database() as url:
        yield url


@pytest.fixture(scope="session")
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(scope="session")
def settings(database_url, media_directory):
    return build_development_settings(
        database_url=database_url,
        media_storage_url=str(media_directory),
        public_url=BASE_URL,
        scheduler_enabled=False,
    )


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings, FakeSmsGateway(), FrozenClock())
    async with app.router.lifespan_context(app):
        await app.state.context.database.run_write(insert_localities)
        yield app


@pytest.fixture
async def app(running_app, media_directory):
    context = running_app.state.context
    context.clock.set_time(START_TIME)
    context.sms_gateway.messages.clear()
    for photo_path in media_directory.rglob("*.webp"):
        photo_path.unlink()
    await delete_user_data(context.database)
    return running_app


@pytest.fixture
async def client(app):
    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url=BASE_URL) as client:
        yield client


@pytest.fixture
async def database(app):
    return app.state.context.database


@pytest.fixture
async def clock(app):
    return app.state.context.clock


@pytest.fixture
async def sms_gateway(app):
    return app.state.context.sms_gateway


@pytest.fixture
async def player(database):
    """A player in Kothrud who belongs to no club."""
    return await create_player(database)


@pytest.fixture
async def captain(database):
    """The owner of a club in Kothrud."""
    return await create_captain(database, club_name="Riverside XI")


@pytest.fixture
async def co_captain(database, captain):
    """A second captain in the club of `captain`."""
    return await create_member(database, club_id=captain.club_id, role=ClubRole.CAPTAIN)


@pytest.fixture
async def member(database, captain):
    """An ordinary member of the club of `captain`."""
    return await create_member(database, club_id=captain.club_id)


@pytest.fixture
async def opponent(database):
    """The owner of a club in Baner."""
    return await create_captain(database, club_name="Baner Blasters", locality=BANER)
