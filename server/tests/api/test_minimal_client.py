"""A client that knows only the required fields goes from sign-in to a result, on the dev entry."""

from datetime import timedelta

import httpx2
import pytest

from dev.server import create_dev_app
from tests.challenges.factories import START_AT
from tests.challenges.requests import TERMS
from tests.clock import START_TIME
from tests.factories import Player
from tests.localities import KOTHRUD

PROFILE = {
    "displayName": "Om Patil",
    "role": "batter",
    "battingStyle": "left",
    "bowlingStyle": None,
    "achievements": [],
    "homeLat": KOTHRUD.lat,
    "homeLng": KOTHRUD.lng,
}
CLUB = {"description": "", "lat": KOTHRUD.lat, "lng": KOTHRUD.lng, "recruiting": False}
SCORES = {"homeRuns": 96, "homeWickets": 7, "awayRuns": 90, "awayWickets": 10}


@pytest.fixture(scope="module")
async def dev_app(settings, running_app):
    app = create_dev_app(settings, running_app.state.context.clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def call_api(client, dev_app):
    """Sends a request that must succeed, and returns the body of its response."""
    transport = httpx2.ASGITransport(dev_app)
    async with httpx2.AsyncClient(transport=transport, base_url=client.base_url) as dev_client:

        async def send_request(method, path, user=None, **options):
            headers = user.headers if user else None
            response = await dev_client.request(method, path, headers=headers, **options)
            return response.raise_for_status().json()

        yield send_request


async def register_captain(call_api, phone, club_name):
    await call_api("POST", "/auth/request-code", json={"phone": phone})
    code = (await call_api("GET", "/dev/sms", params={"phone": phone}))["code"]
    token = (await call_api("POST", "/auth/verify", json={"phone": phone, "code": code}))["token"]

    captain = Player(id=None, phone=phone, token=token)
    captain.id = (await call_api("PUT", "/me/profile", captain, json=PROFILE))["id"]
    club = await call_api("POST", "/clubs", captain, json=CLUB | {"name": club_name})
    captain.club_id = club["id"]
    return captain


async def submit_home_win(call_api, match, captain):
    submission = SCORES | {
        "winnerClubId": match["homeClubId"],
        "opponentSportsmanship": 5,
        "attendedUserIds": [captain.id],
    }
    path = f"/matches/{match['id']}/submissions/{captain.club_id}"
    await call_api("PUT", path, captain, json=submission)


@pytest.fixture
async def captain(call_api):
    return await register_captain(call_api, "+919800000012", "Riverside XI")


@pytest.fixture
async def opponent(call_api):
    return await register_captain(call_api, "+919800000013", "Baner Blasters")


@pytest.fixture
async def challenge(call_api, captain):
    body = TERMS | {"fromClubId": captain.club_id, "toClubId": None, "note": ""}
    return await call_api("POST", "/challenges", captain, json=body)


@pytest.fixture
async def match(call_api, captain, opponent, challenge):
    """Agreed through a counter for 15 overs."""
    body = TERMS | {"clubId": opponent.club_id, "overs": 15, "note": ""}
    counter = await call_api("POST", f"/challenges/{challenge['id']}/counter", opponent, json=body)
    path = f"/challenges/{counter['id']}/accept"
    return await call_api("POST", path, captain, json={"clubId": captain.club_id})


@pytest.fixture
async def played_match(call_api, match):
    duration = START_AT + timedelta(minutes=90) - START_TIME
    await call_api("POST", "/dev/clock/advance", json={"seconds": duration.total_seconds()})
    return match


async def test_nearby_captain_finds_the_challenge(call_api, opponent, challenge):
    area = {"lat": KOTHRUD.lat, "lng": KOTHRUD.lng, "radiusKm": 10}

    page = await call_api("GET", "/discover/challenges", opponent, params=area)

    assert [item["id"] for item in page["items"]] == [challenge["id"]]


async def test_advancing_the_clock_runs_the_due_jobs(call_api, captain, played_match):
    detail = await call_api("GET", f"/matches/{played_match['id']}", captain)

    assert (detail["status"], detail["overs"]) == ("awaiting_result", 15)


async def test_agreed_result_updates_the_club(call_api, captain, opponent, played_match):
    await submit_home_win(call_api, played_match, captain)

    await submit_home_win(call_api, played_match, opponent)

    club = await call_api("GET", f"/clubs/{captain.club_id}", opponent)
    assert (club["trustScore"], club["wins"], club["losses"], club["draws"]) == (78, 1, 0, 0)


async def test_deletion_returns_the_id_of_the_account(call_api, captain):
    account = await call_api("DELETE", "/me", captain)

    assert account["id"] == captain.id
