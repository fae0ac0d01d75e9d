from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest
from pydantic import SecretStr

from tappa.auth import code_requests
from tappa.auth.errors import SmsDeliveryError
from tappa.auth.hashing import compute_keyed_hash
from tappa.auth.models import CodeRequest, PhoneVerification
from tests.auth.requests import PHONE, receive_code, request_code, verify_code
from tests.clock import START_TIME
from tests.rows import insert_row, list_rows


async def request_codes_a_minute_apart(client, clock, code_count):
    for _ in range(code_count):
        await request_code(client)
        clock.advance_time(timedelta(minutes=1))


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        ("6350000012", "+916350000012"),
        ("9160000012", "+919160000012"),
        ("09800000012", PHONE),
        ("919800000012", PHONE),
        ("+91 98000-00012", PHONE),
        ("\u202a+91 98000 00012\u202c", PHONE),
        ("९८००००००१२", PHONE),
    ],
)
async def test_code_is_sent_to_the_normalized_phone(client, sms_gateway, phone, expected_phone):
    await request_code(client, phone)

    assert sms_gateway.find_last_message().phone == expected_phone


@pytest.mark.parametrize(
    "phone", ["+9198000000123", "98000", "+447400123456", "02025501000", "cricket", ""]
)
async def test_phone_other_than_an_indian_mobile_is_a_field_error(client, phone):
    response = await request_code(client, phone)

    assert response.status_code == 422
    assert "phone" in response.json()["fieldErrors"]


async def test_code_and_phone_are_stored_only_as_hashes(client, database, sms_gateway):
    code = await receive_code(client, sms_gateway)

    [verification] = await list_rows(database, PhoneVerification)
    assert {code, PHONE}.isdisjoint(verification.model_dump().values())


def test_code_hash_depends_on_the_secret_key():
    first_hash = compute_keyed_hash("482916", SecretStr("first-key"))
    second_hash = compute_keyed_hash("482916", SecretStr("second-key"))

    assert first_hash != second_hash


async def test_resend_within_30_seconds_returns_429(client, clock):
    await request_code(client)
    clock.advance_time(timedelta(seconds=29))

    response = await request_code(client)

    assert response.status_code == 429
    assert response.headers["Retry-After"] == "1"


async def test_resend_opens_after_30_seconds(client, clock):
    await request_code(client)
    clock.advance_time(timedelta(seconds=30))

    response = await request_code(client)

    assert response.status_code == 200


async def test_fifth_code_in_an_hour_is_sent(client, clock):
    await request_codes_a_minute_apart(client, clock, 4)

    response = await request_code(client)

    assert response.status_code == 200


async def test_sixth_code_in_an_hour_is_refused_until_the_first_is_an_hour_old(client, clock):
    await request_codes_a_minute_apart(client, clock, 5)

    response = await request_code(client)

    assert response.json()["code"] == "code_limit_reached"
    assert response.json()["retryAfterSeconds"] == 55 * 60


async def test_address_limit_counts_codes_for_different_phones(client, monkeypatch):
    monkeypatch.setattr(
        code_requests, "ADDRESS_QUOTA", replace(code_requests.ADDRESS_QUOTA, max_count=1)
    )
    await request_code(client, "9800000013")

    response = await request_code(client)

    assert response.json()["code"] == "code_limit_reached"


async def test_address_limit_ignores_codes_for_another_address(client, database, monkeypatch):
    monkeypatch.setattr(
        code_requests, "ADDRESS_QUOTA", replace(code_requests.ADDRESS_QUOTA, max_count=1)
    )
    await insert_row(
        database, CodeRequest(phone_hash="other", address_hash="other", created_at=START_TIME)
    )

    response = await request_code(client)

    assert response.status_code == 200


async def test_one_address_gets_300_codes_in_an_hour(client, database):
    await request_code(client, "9800000013")
    [code_request] = await list_rows(database, CodeRequest)
    columns = code_request.model_dump(exclude={"id"})
    await insert_row(database, *(CodeRequest(**columns) for _ in range(298)))

    response = await request_code(client)

    assert response.status_code == 200


async def test_gateway_failure_returns_503(client, sms_gateway):
    with patch.object(sms_gateway, "send_code", side_effect=SmsDeliveryError("Timed out")):
        response = await request_code(client)

    assert response.status_code == 503
    assert response.json()["code"] == "sms_delivery_failed"


async def test_gateway_failure_voids_the_code(client, sms_gateway):
    with patch.object(
        sms_gateway, "send_code", side_effect=SmsDeliveryError("Timed out")
    ) as send_code:
        await request_code(client)

    response = await verify_code(client, send_code.call_args.kwargs["code"])

    assert response.json()["code"] == "code_expired"


async def test_gateway_failure_keeps_the_code_of_another_phone(client, sms_gateway):
    code = await receive_code(client, sms_gateway)
    with patch.object(sms_gateway, "send_code", side_effect=SmsDeliveryError("Timed out")):
        await request_code(client, "9800000013")

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_retry_after_a_gateway_failure_needs_no_wait(client, sms_gateway):
    with patch.object(sms_gateway, "send_code", side_effect=SmsDeliveryError("Timed out")):
        await request_code(client)

    response = await request_code(client)

    assert response.status_code == 200
