import asyncio

import pytest


@pytest.fixture
async def stalled_writes(client, settings):
    """One write per pooled connection, each waiting for the rest of its body."""
    barrier = asyncio.Barrier(settings.database_pool_size + 1)

    async def stream_body():
        yield b"{"
        await barrier.wait()
        await asyncio.Future()

    tasks = [
        asyncio.create_task(client.post("/clubs", content=stream_body()))
        for _ in range(settings.database_pool_size)
    ]
    await barrier.wait()
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


@pytest.mark.usefixtures("stalled_writes")
async def test_stalled_writes_hold_no_database_connection(client, player):
    response = await client.get("/me", headers=player.headers)

    assert response.status_code == 200


async def test_chunked_body_over_64_kb_returns_413(client, player):
    async def stream_body():
        yield b" " * 70_000

    response = await client.post("/clubs", content=stream_body(), headers=player.headers)

    assert response.status_code == 413
