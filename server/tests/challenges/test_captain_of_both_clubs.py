from dataclasses import replace

import pytest

from tappa.clubs.models import ClubRole
from tappa.matches.models import MatchCaptain
from tests.challenges.factories import create_challenge
from tests.challenges.requests import (
    accept_challenge,
    counter_challenge,
    create_counter,
    decline_challenge,
    get_challenge,
)
from tests.factories import create_membership
from tests.rows import list_rows


@pytest.fixture
async def dual_captain(database, captain, opponent):
    """The user `captain`, acting for the club of `opponent`."""
    await create_membership(
        database, club_id=opponent.club_id, user_id=captain.id, role=ClubRole.CAPTAIN
    )
    return replace(captain, club_id=opponent.club_id)


@pytest.mark.parametrize("send_answer", [accept_challenge, counter_challenge, decline_challenge])
async def test_creator_cannot_answer_for_another_club(
    client, dual_captain, open_challenge, send_answer
):
    response = await send_answer(client, open_challenge.id, dual_captain)

    assert (response.status_code, response.json()["code"]) == (403, "acting_for_both_clubs")


async def test_creator_cannot_change_sides_later_in_the_chain(
    client, co_captain, opponent, dual_captain, open_challenge
):
    first_counter_id = await create_counter(client, open_challenge.id, opponent, overs=15)
    second_counter_id = await create_counter(client, first_counter_id, co_captain, overs=18)

    response = await accept_challenge(client, second_counter_id, dual_captain)

    assert response.json()["code"] == "acting_for_both_clubs"


async def test_captain_who_has_not_acted_can_accept(client, database, co_captain, dual_captain):
    challenge = await create_challenge(database, captain=co_captain)

    response = await accept_challenge(client, challenge.id, dual_captain)

    assert response.status_code == 201


async def test_detail_lists_actions_for_each_club(client, dual_captain, open_challenge):
    challenge = (await get_challenge(client, open_challenge.id, dual_captain)).json()

    actions = {item["club"]["name"]: item["allowedActions"] for item in challenge["actingClubs"]}
    assert actions == {"Riverside XI": ["cancel"], "Baner Blasters": []}


async def test_match_keeps_the_side_of_every_captain_in_the_chain(
    client, database, captain, co_captain, opponent, open_challenge
):
    counter_id = await create_counter(client, open_challenge.id, opponent)

    await accept_challenge(client, counter_id, co_captain)

    sides = {(row.user_id, row.club_id) for row in await list_rows(database, MatchCaptain)}
    assert sides == {(user.id, user.club_id) for user in (captain, co_captain, opponent)}
