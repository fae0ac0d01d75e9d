import pytest

from tests.factories import create_player


@pytest.fixture
async def moderator(database):
    return await create_player(database, display_name="Meera Iyer", is_moderator=True)
