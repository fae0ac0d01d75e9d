"""The LISTEN connections to the test database, as PostgreSQL sees them."""

from sqlalchemy import text
from tenacity import retry, stop_after_delay, wait_fixed

from tappa.realtime.listener import APPLICATION_NAME

FROM_LISTENERS = f"""
    FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = '{APPLICATION_NAME}'
    AND state = 'idle' AND starts_with(query, 'LISTEN')
"""


@retry(stop=stop_after_delay(120), wait=wait_fixed(0.1), reraise=True)
async def wait_for_listeners(database, expected_count):
    async with database.engine.connect() as connection:
        assert await connection.scalar(text(f"SELECT count(*) {FROM_LISTENERS}")) == expected_count


async def terminate_listeners(database):
    async with database.engine.connect() as connection:
        await connection.execute(text(f"SELECT pg_terminate_backend(pid) {FROM_LISTENERS}"))
