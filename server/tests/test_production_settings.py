from unittest.mock import Mock

import pytest
from typer.testing import CliRunner

from tappa.cli import cli

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://database.test/tappa",
    "SECRET_KEY": "k" * 32,
    "MEDIA_STORAGE_URL": "memory://media",
    "PUBLIC_URL": "https://tappa.test",
    "OPERATOR_NAME": "Local Cricket Network",
    "OPERATOR_EMAIL": "support@tappa.test",
    "SMS_GATEWAY_URL": "https://sms.test/send",
    "SMS_GATEWAY_TOKEN": "gateway-token",
    "SMS_SENDER_ID": "TAPPAA",
    "SMS_DLT_ENTITY_ID": "1101",
    "SMS_DLT_TEMPLATE_ID": "1107",
}


@pytest.fixture(autouse=True)
def uvicorn_run(monkeypatch):
    mock = Mock()
    monkeypatch.setattr("uvicorn.run", mock)
    return mock


def test_server_starts_with_complete_settings(uvicorn_run):
    CliRunner().invoke(cli, ["serve"], env=ENVIRONMENT)

    uvicorn_run.assert_called_once()


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("DATABASE_URL", None),
        ("MEDIA_STORAGE_URL", ""),
        ("SECRET_KEY", None),
        ("SECRET_KEY", "k" * 31),
        ("SMS_GATEWAY_TOKEN", ""),
        ("SMS_GATEWAY_URL", None),
    ],
)
def test_server_refuses_a_missing_or_weak_setting(variable_name, value):
    result = CliRunner().invoke(cli, ["serve"], env=ENVIRONMENT | {variable_name: value})

    assert result.exit_code == 1
    assert variable_name in result.output


@pytest.mark.parametrize("path", ["/dev/logins", "/dev/clock/advance"])
async def test_app_has_no_development_route(client, path):
    response = await client.get(path)

    assert response.status_code == 404
