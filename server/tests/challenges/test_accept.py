import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from tappa.challenges.models import ChallengeStatus
from tappa.matches.models import Match
from tappa.matches.terms import BallType
from tappa.users.models import ViolationReason
from tests.challenges.factories import START_AT, create_challenge
from tests.challenges.requests import (
    accept_challenge,
    cancel_challenge,
    counter_challenge,
    get_acting_club,
    get_challenge,
)
from tests.factories import create_captain, create_club, create_member
from tests.matches.factories import create_match
from tests.matches.requests import post_match_action
from tests.rows import list_rows


async def test_accepting_creates_match_with_the_terms(client, database, captain, opponent):
    challenge = await create_challenge(database, captain=captain, ball_type=BallType.LEATHER)

    response = await accept_challenge(client, challenge.id, opponent)

    expected = {
        "status": "scheduled",
        "homeClubId": str(captain.club_id),
        "awayClubId": str(opponent.club_id),
        "overs": 20,
        "ballType": "leather",
        "entryFeeInr": 500,
    }
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


async def test_accepted_challenge_links_to_its_match(client, captain, opponent, open_challenge):
    match = (await accept_challenge(client, open_challenge.id, opponent)).json()

    challenge = (await get_challenge(client, open_challenge.id, captain)).json()

    assert (challenge["status"], challenge["match"]["id"]) == ("accepted", match["id"])


async def test_challenge_does_not_link_to_an_earlier_match(
    client, database, captain, opponent, open_challenge
):
    await create_match(database, home=captain, away=opponent, start_at=START_AT - timedelta(days=1))
    match = (await accept_challenge(client, open_challenge.id, opponent)).json()

    challenge = (await get_challenge(client, open_challenge.id, captain)).json()

    assert challenge["match"]["id"] == match["id"]


async def test_outsider_gets_no_match_link(client, player, opponent, open_challenge):
    await accept_challenge(client, open_challenge.id, opponent)

    challenge = (await get_challenge(client, open_challenge.id, player)).json()

    assert (challenge["status"], challenge["match"]) == ("accepted", None)


async def test_one_of_ten_simultaneous_accepts_wins(client, database, open_challenge):
    captains = [await create_captain(database) for _ in range(10)]

    responses = await asyncio.gather(
        *(accept_challenge(client, open_challenge.id, captain) for captain in captains)
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert len(await list_rows(database, Match)) == 1


async def test_simultaneous_accept_and_cancel_have_one_winner(
    client, captain, opponent, open_challenge
):
    accept_response, cancel_response = await asyncio.gather(
        accept_challenge(client, open_challenge.id, opponent),
        cancel_challenge(client, open_challenge.id, captain),
    )

    assert (accept_response.status_code, cancel_response.status_code) in [(201, 409), (409, 200)]


async def test_retried_accept_returns_the_same_match(client, opponent, open_challenge):
    match = (
        await accept_challenge(client, open_challenge.id, opponent, idempotency_key="1")
    ).json()

    response = await accept_challenge(client, open_challenge.id, opponent, idempotency_key="1")

    assert response.json()["id"] == match["id"]


@pytest.mark.parametrize("status", ["accepted", "countered", "declined", "cancelled"])
async def test_accepting_closed_challenge_returns_409(client, database, captain, opponent, status):
    challenge = await create_challenge(database, captain=captain, status=ChallengeStatus(status))

    response = await accept_challenge(client, challenge.id, opponent)

    assert (response.status_code, response.json()["code"]) == (409, "challenge_closed")


async def test_club_cannot_accept_its_own_challenge(client, co_captain, open_challenge):
    response = await accept_challenge(client, open_challenge.id, co_captain)

    assert response.status_code == 403


async def test_ordinary_member_cannot_accept(client, database, opponent, directed_challenge):
    member = await create_member(database, club_id=opponent.club_id)

    response = await accept_challenge(client, directed_challenge.id, member)

    assert response.status_code == 403


@pytest.mark.parametrize("send_answer", [accept_challenge, counter_challenge])
async def test_hidden_club_cannot_accept_or_counter(client, database, open_challenge, send_answer):
    captain = await create_captain(database, hidden_reason=ViolationReason.SPAM)

    response = await send_answer(client, open_challenge.id, captain)

    assert (response.status_code, response.json()["code"]) == (403, "acting_club_hidden")


async def test_third_club_cannot_accept_directed_challenge(
    client, third_captain, directed_challenge
):
    response = await accept_challenge(client, directed_challenge.id, third_captain)

    assert response.status_code == 404


async def test_addressed_captain_cannot_accept_for_another_club(
    client, database, opponent, directed_challenge
):
    other_club = await create_club(database, owner=opponent)

    response = await accept_challenge(
        client, directed_challenge.id, replace(opponent, club_id=other_club.id)
    )

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("start_offset", "expected_warnings"),
    [(timedelta(hours=1), ["overlapping_match"]), (timedelta(hours=3), [])],
)
async def test_overlap_warning_follows_the_clubs_other_match(
    client, database, opponent, third_captain, open_challenge, start_offset, expected_warnings
):
    other_challenge = await create_challenge(
        database, captain=third_captain, start_at=START_AT + start_offset
    )
    await accept_challenge(client, other_challenge.id, opponent)

    acting_club = await get_acting_club(client, open_challenge.id, opponent)

    assert acting_club["acceptWarnings"] == expected_warnings


async def test_match_of_other_clubs_gives_no_overlap_warning(
    client, database, captain, opponent, third_captain, open_challenge
):
    await create_match(database, home=captain, away=third_captain)

    acting_club = await get_acting_club(client, open_challenge.id, opponent)

    assert acting_club["acceptWarnings"] == []


async def test_cancelled_match_gives_no_overlap_warning(
    client, database, captain, opponent, open_challenge
):
    match = await create_match(database, home=captain, away=opponent)
    await post_match_action(client, match, captain, "cancel")

    acting_club = await get_acting_club(client, open_challenge.id, opponent)

    assert acting_club["acceptWarnings"] == []


async def test_warning_says_that_free_cancellation_has_ended(
    client, clock, opponent, open_challenge
):
    clock.set_time(START_AT - timedelta(hours=24))

    acting_club = await get_acting_club(client, open_challenge.id, opponent)

    assert acting_club["acceptWarnings"] == ["free_cancellation_ended"]


async def test_warnings_do_not_block_accepting(
    client, clock, opponent, open_challenge, directed_challenge
):
    await accept_challenge(client, directed_challenge.id, opponent)
    clock.set_time(START_AT - timedelta(hours=3))

    response = await accept_challenge(client, open_challenge.id, opponent)

    assert response.status_code == 201
