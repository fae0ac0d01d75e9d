from dataclasses import replace

import pytest

from tappa.api.rate_limits import RateLimiter

# The address that httpx2.ASGITransport reports.
CLIENT_ADDRESS = "127.0.0.1"


@pytest.fixture
async def isolated_context(app, settings):
    """The app's context, with settings and request counters that no other test shares."""
    shared_context = app.state.context
    app.state.context = replace(
        shared_context, settings=settings.model_copy(), rate_limiter=RateLimiter()
    )
    yield app.state.context
    app.state.context = shared_context


@pytest.fixture
async def exhaust_rate_limit(isolated_context):
    def count_requests(limit):
        for _ in range(limit.max_request_count):
            isolated_context.rate_limiter.count_request(limit, CLIENT_ADDRESS)

    return count_requests
