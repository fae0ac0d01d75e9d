from unittest.mock import AsyncMock

import pytest
from psycopg.errors import SerializationFailure
from sqlalchemy.exc import OperationalError

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_needs_no_token(client):
    response = await client.get("/health")

    assert response.status_code == 200


async def test_unknown_path_uses_the_error_format(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found", "fieldErrors": {}}


@pytest.mark.parametrize("body", [b"{", b"[]", b'{"phone": "\\ud800"}'])
async def test_malformed_body_returns_422(client, body):
    response = await client.post("/auth/request-code", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json()["code"] == "invalid_input"


async def test_body_over_64_kb_returns_413(client):
    response = await client.post("/auth/request-code", json={"phone": "9" * 70_000})

    assert response.status_code == 413


async def test_database_failure_returns_a_retryable_503(client, database, monkeypatch):
    error = OperationalError("COMMIT", None, SerializationFailure())
    monkeypatch.setattr(database, "run_read", AsyncMock(side_effect=error))

    response = await client.get("/health")

    assert response.status_code == 503
    assert response.headers["Retry-After"] == "1"
