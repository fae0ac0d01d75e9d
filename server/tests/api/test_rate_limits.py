from datetime import timedelta

from tappa.api.rate_limits import RateLimit
from tests.auth.requests import request_code, verify_code

USER_RATE_LIMIT_PATH = "tappa.api.dependencies.USER_RATE_LIMIT"
ONE_REQUEST_PER_HOUR = RateLimit("hourly", 1, timedelta(hours=1))


async def test_request_over_the_rate_limit_returns_429(client, player, monkeypatch):
    monkeypatch.setattr(USER_RATE_LIMIT_PATH, ONE_REQUEST_PER_HOUR)
    await client.get("/me", headers=player.headers)

    response = await client.get("/me", headers=player.headers)

    assert response.status_code == 429
    assert "Retry-After" in response.headers


async def test_sign_in_over_the_address_rate_limit_returns_429(client, monkeypatch):
    monkeypatch.setattr("tappa.api.dependencies.ADDRESS_RATE_LIMIT", ONE_REQUEST_PER_HOUR)
    await request_code(client)

    response = await verify_code(client, "482916")

    assert response.status_code == 429


async def test_each_user_has_a_separate_count(client, player, captain, monkeypatch):
    monkeypatch.setattr(USER_RATE_LIMIT_PATH, ONE_REQUEST_PER_HOUR)
    await client.get("/me", headers=player.headers)

    response = await client.get("/me", headers=captain.headers)

    assert response.status_code == 200


async def test_count_restarts_when_the_window_has_ended(client, player, monkeypatch):
    monkeypatch.setattr(USER_RATE_LIMIT_PATH, RateLimit("instant", 1, timedelta()))
    await client.get("/me", headers=player.headers)

    response = await client.get("/me", headers=player.headers)

    assert response.status_code == 200
