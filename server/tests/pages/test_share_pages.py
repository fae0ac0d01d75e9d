from datetime import timedelta

import pytest

from tappa.matches.models import Match
from tappa.matches.statuses import MatchStatus
from tests.challenges.factories import START_AT, create_challenge
from tests.clock import START_TIME
from tests.factories import create_captain
from tests.matches.factories import create_match
from tests.rows import update_row

INVITE_CODE = "K7MPQ4XD"
PAGE_NAMES = ["club", "invite", "challenge", "match", "result"]


async def create_result_path(database, home, away, *, winner_club_id):
    match = await create_match(database, home=home, away=away)
    await update_row(
        database,
        Match,
        match.id,
        status=MatchStatus.COMPLETED,
        finalized_at=START_TIME,
        next_transition_at=None,
        winner_club_id=winner_club_id,
        home_runs=151,
        home_wickets=9,
        away_runs=152,
        away_wickets=0,
    )
    return f"/m/{match.id}"


async def create_page_paths(database, opponent, *, club_name="Riverside XI", text=""):
    """`text` becomes the club's description and the challenge's note."""
    captain = await create_captain(
        database, club_name=club_name, invite_code=INVITE_CODE, description=text
    )
    challenge = await create_challenge(database, captain=captain, note=text)
    match = await create_match(database, home=captain, away=opponent)
    return {
        "club": f"/c/{captain.club_id}",
        "invite": f"/join/{INVITE_CODE}",
        "challenge": f"/ch/{challenge.id}",
        "match": f"/m/{match.id}",
        "result": await create_result_path(
            database, captain, opponent, winner_club_id=captain.club_id
        ),
    }


@pytest.mark.parametrize("page_name", PAGE_NAMES)
async def test_page_has_link_preview_and_app_link(client, database, opponent, page_name):
    path = (await create_page_paths(database, opponent))[page_name]

    response = await client.get(path)

    assert f'<meta property="og:url" content="https://tappa.test{path}">' in response.text
    assert f'href="tappa:/{path}"' in response.text


@pytest.mark.parametrize("page_name", PAGE_NAMES)
async def test_markup_in_club_name_is_shown_as_text(client, database, opponent, page_name):
    paths = await create_page_paths(database, opponent, club_name='"><script>alert(1)</script>')

    response = await client.get(paths[page_name])

    assert "&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;" in response.text
    assert "<script" not in response.text


@pytest.mark.parametrize("page_name", PAGE_NAMES)
async def test_page_names_no_player(client, database, opponent, page_name):
    paths = await create_page_paths(database, opponent, text="Ask for Rohan")

    response = await client.get(paths[page_name])

    assert "Riverside XI" in response.text
    assert "Rohan" not in response.text


@pytest.mark.parametrize(("wins", "expected_score"), [(2, "New"), (3, "78")])
async def test_club_page_shows_trust_score_from_third_match(client, database, wins, expected_score):
    captain = await create_captain(database, trust_score=78, wins=wins)

    response = await client.get(f"/c/{captain.club_id}")

    assert f"Trust score: {expected_score}" in response.text


async def test_invite_page_accepts_retyped_code(client, database):
    await create_captain(database, club_name="Riverside XI", invite_code=INVITE_CODE)

    response = await client.get("/join/k7mp-q4xd")

    assert "Join Riverside XI" in response.text
    assert "K7MP Q4XD" in response.text


async def test_challenge_preview_states_terms_in_ist(client, database, captain):
    challenge = await create_challenge(database, captain=captain, entry_fee_inr=1500)

    response = await client.get(f"/ch/{challenge.id}")

    terms = "Sun 10 Jan, 7:00 am · 20 overs · Tennis ball · Pandit Farms Ground · ₹1,500 entry"
    assert f'<meta property="og:description" content="{terms}">' in response.text


async def test_expired_challenge_is_shown_as_closed(client, database, clock, captain):
    challenge = await create_challenge(database, captain=captain)
    clock.set_time(START_AT - timedelta(hours=2))

    response = await client.get(f"/ch/{challenge.id}")

    assert "No longer open" in response.text


async def test_completed_match_shows_result(client, database, captain, opponent):
    path = await create_result_path(database, captain, opponent, winner_club_id=opponent.club_id)

    response = await client.get(path)

    assert "Baner Blasters won · 151/9 v 152/0" in response.text


async def test_drawn_match_names_no_winner(client, database, captain, opponent):
    path = await create_result_path(database, captain, opponent, winner_club_id=None)

    response = await client.get(path)

    assert "Match drawn · 151/9 v 152/0" in response.text
