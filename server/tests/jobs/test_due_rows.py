from unittest.mock import AsyncMock

import pytest

from tappa.core.errors import ConflictError
from tappa.jobs.job import process_due_rows
from tests.clock import START_TIME


async def test_failed_row_does_not_stop_the_later_rows(database):
    process_row = AsyncMock(side_effect=[ConflictError("row_id=1 failed"), None])

    with pytest.raises(ConflictError):
        await process_due_rows(
            database,
            START_TIME,
            list_due_ids=AsyncMock(return_value=[1, 2]),
            process_row=process_row,
        )

    assert process_row.await_count == 2
