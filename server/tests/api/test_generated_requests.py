"""Schemathesis sends valid and invalid requests, generated from the OpenAPI file, to each route."""

import httpx2
import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tappa.users.models import User
from tests.api.operations import OPENAPI_DOCUMENT
from tests.rows import update_row

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

CONFIG = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "phases": {"coverage": {"unexpected-methods": []}},
        "generation": {"with-security-parameters": False},
    }
)

schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT, config=CONFIG)


@pytest.fixture
async def moderating_captain(database, captain):
    await update_row(database, User, captain.id, is_moderator=True)
    return captain


# Without a pytest parameter, all operations get one node id, and --dist=loadfile runs only one.
@pytest.mark.parametrize("checks", [CHECKS], ids=["all_checks"])
@schema.parametrize()
@settings(max_examples=5, suppress_health_check=list(HealthCheck), database=None)
async def test_response_matches_the_schema(
    case, client, moderating_captain, path_parameters, checks
):
    # Random ids would give only 404s.
    case.path_parameters = {name: str(path_parameters[name]) for name in case.path_parameters}
    options = case.as_transport_kwargs(str(client.base_url), moderating_captain.headers)
    request = requests.Request(**options).prepare()

    response = await client.request(
        request.method,
        request.url,
        headers=httpx2.Headers(request.headers, encoding="latin-1"),
        content=request.body,
    )

    case.validate_response(response, checks=checks)
