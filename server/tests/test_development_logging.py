import pytest
import structlog

from dev.logging import configure_development_logging
from tappa.core.logging import logger


@pytest.fixture(autouse=True)
def development_logging():
    previous_config = structlog.get_config()
    configure_development_logging()
    yield
    structlog.configure(**previous_config)


def test_polling_request_is_not_logged(capsys):
    logger.info("request", route="get_last_sms")

    assert capsys.readouterr().out == ""


def test_app_request_is_logged(capsys):
    logger.info("request", route="get_home")

    assert '"route": "get_home"' in capsys.readouterr().out
