from datetime import timedelta

from tappa.auth.models import AuthSession
from tests.auth.requests import PHONE, sign_in
from tests.rows import list_rows


def build_headers(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json()['token']}"}


async def test_token_from_verify_identifies_the_user(client, sms_gateway):
    headers = build_headers(await sign_in(client, sms_gateway))

    response = await client.get("/me", headers=headers)

    assert response.json()["phone"] == PHONE


async def test_token_is_stored_only_as_a_hash(database, player):
    [auth_session] = await list_rows(database, AuthSession)

    assert player.token not in auth_session.model_dump_json()


async def test_unknown_token_returns_401(client):
    response = await client.get("/me", headers={"Authorization": "Bearer unknown"})

    assert response.status_code == 401


async def test_token_is_valid_for_a_year(client, clock, player):
    clock.advance_time(timedelta(days=365, seconds=-1))

    response = await client.get("/me", headers=player.headers)

    assert response.status_code == 200


async def test_expired_token_returns_401(client, clock, player):
    clock.advance_time(timedelta(days=365))

    response = await client.get("/me", headers=player.headers)

    assert response.status_code == 401


async def test_sign_out_revokes_the_token(client, player):
    await client.post("/auth/sign-out", headers=player.headers)

    response = await client.get("/me", headers=player.headers)
    assert response.status_code == 401


async def test_sign_out_keeps_the_session_of_another_device(client, sms_gateway, player):
    other_headers = build_headers(await sign_in(client, sms_gateway, player.phone))

    await client.post("/auth/sign-out", headers=player.headers)

    response = await client.get("/me", headers=other_headers)
    assert response.status_code == 200
