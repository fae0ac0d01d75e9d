import json
from unittest.mock import Mock

import httpx2
import pytest
from structlog.testing import capture_logs

from tappa.auth.errors import SmsDeliveryError
from tappa.auth.sms import HttpSmsGateway, SmsSettings

SETTINGS = SmsSettings(
    gateway_url="https://sms.test/send",
    gateway_token="gateway-token",
    sender_id="TAPPAA",
    dlt_entity_id="1101",
    dlt_template_id="1107",
    message_template="Your code is {code}.",
)


async def send_code(endpoint):
    async with httpx2.AsyncClient(transport=httpx2.MockTransport(endpoint)) as http_client:
        await HttpSmsGateway(SETTINGS, http_client).send_code(phone="+919800000012", code="482916")


async def test_request_holds_the_message_and_the_dlt_ids():
    endpoint = Mock(return_value=httpx2.Response(200))

    await send_code(endpoint)

    assert json.loads(endpoint.call_args.args[0].content) == {
        "to": "+919800000012",
        "message": "Your code is 482916.",
        "senderId": "TAPPAA",
        "dltEntityId": "1101",
        "dltTemplateId": "1107",
    }


async def test_request_is_authorized_with_the_gateway_token():
    endpoint = Mock(return_value=httpx2.Response(200))

    await send_code(endpoint)

    assert endpoint.call_args.args[0].headers["Authorization"] == "Bearer gateway-token"


async def test_error_status_raises_a_delivery_error():
    with pytest.raises(SmsDeliveryError):
        await send_code(Mock(return_value=httpx2.Response(500)))


async def test_timeout_raises_a_delivery_error():
    with pytest.raises(SmsDeliveryError):
        await send_code(Mock(side_effect=httpx2.ReadTimeout("Timed out")))


async def test_failure_is_logged_for_the_operator():
    with capture_logs() as log_entries, pytest.raises(SmsDeliveryError):
        await send_code(Mock(return_value=httpx2.Response(402)))

    assert [entry["event"] for entry in log_entries] == ["sms_delivery_failed"]
    assert log_entries[0]["upstream_status"] == 402
