from unittest.mock import AsyncMock

import pytest
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tests.auth.requests import PHONE


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/join/K7MPQ4XD"), ("POST", "/delete-account")]
)
@pytest.mark.parametrize(
    ("error", "expected_status"),
    [
        (OperationalError("SELECT", None, ConnectionError()), 503),
        (PoolTimeoutError(), 503),
        (ProgrammingError("SELECT", None, ValueError()), 500),
    ],
)
async def test_database_failure_shows_a_page_with_retry(
    client, database, monkeypatch, method, path, error, expected_status
):
    monkeypatch.setattr(database, "run_read", AsyncMock(side_effect=error))

    response = await client.request(method, path, data={"phone": PHONE})

    assert response.status_code == expected_status
    assert ">Retry</a>" in response.text


@pytest.mark.parametrize("path", ["/", "/join/", "/c/1/2"])
async def test_browser_gets_a_page_for_an_unknown_path(client, path):
    response = await client.get(path, headers={"Accept": "text/html,*/*;q=0.8"})

    assert response.status_code == 404
    assert "The link may be incomplete" in response.text
