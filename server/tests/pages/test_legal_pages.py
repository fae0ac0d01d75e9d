import base64
import hashlib
import re
from typing import get_args

import pytest

from tappa.api.rate_limits import ADDRESS_RATE_LIMIT
from tappa.api.routes.pages import StaticFileName


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/terms", "Child safety"),
        ("/privacy", "keyed hash of your number"),
        ("/privacy", "<dt>Notifications</dt><dd>90 days</dd>"),
        ("/credits", "GeoNames"),
        ("/delete-account", "longest-serving captain"),
    ],
)
async def test_page_is_served_without_session(client, path, expected_text):
    response = await client.get(path)

    assert response.status_code == 200
    assert expected_text in response.text


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/contact"])
async def test_page_names_operator_from_settings(client, isolated_context, path):
    isolated_context.settings.operator_name = "Bat & Ball Trust"
    isolated_context.settings.operator_email = "help@operator.example"

    response = await client.get(path)

    assert "Bat &amp; Ball Trust" in response.text
    assert 'href="mailto:help@operator.example"' in response.text


async def test_content_security_policy_allows_only_inline_stylesheet(client):
    response = await client.get("/terms")

    stylesheet = re.search("<style>(.*)</style>", response.text, re.DOTALL)[1]
    digest = base64.b64encode(hashlib.sha256(stylesheet.encode()).digest()).decode()
    policy = response.headers["Content-Security-Policy"]
    assert policy.startswith(f"default-src 'none'; style-src 'sha256-{digest}';")
    assert "script-src" not in policy


async def test_pages_are_limited_per_address(client, exhaust_rate_limit):
    exhaust_rate_limit(ADDRESS_RATE_LIMIT)

    response = await client.get("/terms")

    assert response.status_code == 429


async def test_pages_are_absent_from_openapi_file(app):
    assert app.openapi()["paths"].keys().isdisjoint({"/terms", "/delete-account", "/c/{club_id}"})


@pytest.mark.parametrize("file_name", get_args(StaticFileName))
async def test_static_file_is_served(client, file_name):
    response = await client.get(f"/static/{file_name}")

    assert response.status_code == 200
