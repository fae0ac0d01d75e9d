import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tappa.auth.registration import TERMS_VERSION
from tappa.users.models import User
from tests.auth.requests import receive_code, sign_in, verify_code
from tests.clock import START_TIME
from tests.factories import create_player
from tests.rows import get_row


@pytest.fixture
async def code(client, sms_gateway):
    return await receive_code(client, sms_gateway)


@pytest.fixture
async def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def verify_repeatedly(client, code, attempt_count):
    return [await verify_code(client, code) for _ in range(attempt_count)]


async def complete_lockouts(client, clock, wrong_code, lockout_count):
    for _ in range(lockout_count):
        await verify_repeatedly(client, wrong_code, 3)
        clock.advance_time(timedelta(seconds=60))


async def test_new_phone_gets_an_account_without_a_profile(client, code):
    response = await verify_code(client, code)

    assert response.json()["user"]["hasProfile"] is False


async def test_known_phone_gets_its_existing_account(client, sms_gateway, player):
    response = await sign_in(client, sms_gateway, player.phone.replace("+91", "0"))

    assert response.json()["user"]["id"] == str(player.id)


async def test_signing_in_accepts_the_current_terms(client, database, clock, sms_gateway):
    player = await create_player(database, terms_version="2020-01-01")
    clock.advance_time(timedelta(days=1))

    await sign_in(client, sms_gateway, player.phone)

    user = await get_row(database, User, player.id)
    assert (user.terms_version, user.terms_accepted_at) == (TERMS_VERSION, clock.get_time())


async def test_unchanged_terms_keep_the_time_of_acceptance(
    client, database, clock, sms_gateway, player
):
    clock.advance_time(timedelta(days=1))

    (await sign_in(client, sms_gateway, player.phone)).raise_for_status()

    assert (await get_row(database, User, player.id)).terms_accepted_at == START_TIME


async def test_wrong_codes_count_down_the_remaining_attempts(client, wrong_code):
    responses = await verify_repeatedly(client, wrong_code, 3)

    assert [response.json()["code"] for response in responses] == ["code_incorrect"] * 3
    assert [response.json()["remainingAttemptCount"] for response in responses] == [2, 1, 0]


async def test_third_wrong_code_states_the_wait(client, wrong_code):
    responses = await verify_repeatedly(client, wrong_code, 3)

    assert [response.json().get("retryAfterSeconds") for response in responses] == [None, None, 60]


async def test_correct_code_during_the_lockout_returns_429(client, code, wrong_code):
    await verify_repeatedly(client, wrong_code, 3)

    response = await verify_code(client, code)

    assert response.status_code == 429
    assert response.headers["Retry-After"] == "60"


async def test_lockout_ends_after_60_seconds(client, clock, code, wrong_code):
    await complete_lockouts(client, clock, wrong_code, 1)

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_new_code_does_not_end_the_lockout(client, clock, sms_gateway, wrong_code):
    await verify_repeatedly(client, wrong_code, 3)
    clock.advance_time(timedelta(seconds=30))

    response = await sign_in(client, sms_gateway)

    assert response.json()["code"] == "verification_locked"


async def test_new_code_does_not_reset_the_attempt_count(client, clock, sms_gateway, wrong_code):
    await verify_repeatedly(client, wrong_code, 2)
    clock.advance_time(timedelta(seconds=30))
    await receive_code(client, sms_gateway)

    response = await verify_code(client, wrong_code)

    assert response.json()["remainingAttemptCount"] == 0


async def test_code_is_void_after_nine_wrong_attempts(client, clock, code, wrong_code):
    await complete_lockouts(client, clock, wrong_code, 3)

    response = await verify_code(client, code)

    assert response.json()["code"] == "code_expired"


async def test_code_is_valid_after_eight_wrong_attempts(client, clock, code, wrong_code):
    await complete_lockouts(client, clock, wrong_code, 2)
    await verify_repeatedly(client, wrong_code, 2)

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_new_code_has_its_own_nine_attempts(client, clock, sms_gateway, wrong_code):
    await complete_lockouts(client, clock, wrong_code, 3)
    new_code = await receive_code(client, sms_gateway)
    await verify_code(client, wrong_code)

    response = await verify_code(client, new_code)

    assert response.status_code == 200


async def test_code_is_void_after_one_use(client, code):
    await verify_code(client, code)

    response = await verify_code(client, code)

    assert response.json()["code"] == "code_expired"


async def test_code_expires_after_ten_minutes(client, clock, code):
    clock.advance_time(timedelta(minutes=10))

    response = await verify_code(client, code)

    assert response.json()["code"] == "code_expired"


async def test_code_is_valid_until_it_expires(client, clock, code):
    clock.advance_time(timedelta(minutes=10, seconds=-1))

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_only_three_of_twenty_simultaneous_wrong_codes_are_checked(client, wrong_code):
    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(20)))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"code_incorrect": 3, "verification_locked": 17}
