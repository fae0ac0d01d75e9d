from uuid import uuid4

from tappa.users.models import ViolationReason
from tests.challenges.factories import create_challenge
from tests.challenges.requests import create_counter, get_acting_club, get_challenge
from tests.factories import create_member


async def test_opposing_captain_may_answer(client, opponent, open_challenge):
    acting_club = await get_acting_club(client, open_challenge.id, opponent)

    assert acting_club["allowedActions"] == ["accept", "counter", "decline"]


async def test_creator_may_only_cancel(client, captain, open_challenge):
    acting_club = await get_acting_club(client, open_challenge.id, captain)

    assert acting_club["allowedActions"] == ["cancel"]


async def test_closed_challenge_allows_no_action(client, opponent, open_challenge):
    await create_counter(client, open_challenge.id, opponent)

    acting_club = await get_acting_club(client, open_challenge.id, opponent)

    assert acting_club["allowedActions"] == []


async def test_member_sees_directed_challenge_but_cannot_act(
    client, database, opponent, directed_challenge
):
    member = await create_member(database, club_id=opponent.club_id)

    response = await get_challenge(client, directed_challenge.id, member)

    assert response.json()["actingClubs"] == []


async def test_directed_challenge_reads_as_missing_to_outsider(client, player, directed_challenge):
    missing_response = await get_challenge(client, uuid4(), player)

    response = await get_challenge(client, directed_challenge.id, player)

    assert (response.status_code, response.json()) == (404, missing_response.json())


async def test_hidden_challenge_reads_as_missing_to_other_clubs(
    client, database, captain, opponent
):
    challenge = await create_challenge(
        database, captain=captain, hidden_reason=ViolationReason.SPAM
    )

    response = await get_challenge(client, challenge.id, opponent)

    assert response.status_code == 404


async def test_creator_sees_why_challenge_is_hidden(client, database, captain):
    challenge = await create_challenge(
        database, captain=captain, hidden_reason=ViolationReason.SPAM
    )

    response = await get_challenge(client, challenge.id, captain)

    assert response.json()["hiddenReason"] == "spam"


async def test_original_links_to_the_latest_counter(client, captain, opponent, open_challenge):
    first_counter_id = await create_counter(client, open_challenge.id, opponent, overs=15)
    second_counter_id = await create_counter(client, first_counter_id, captain, overs=18)

    response = await get_challenge(client, open_challenge.id, captain)

    assert response.json()["successorId"] == second_counter_id


async def test_outsider_gets_no_link_to_a_counter(client, player, opponent, open_challenge):
    await create_counter(client, open_challenge.id, opponent)

    response = await get_challenge(client, open_challenge.id, player)

    assert response.json()["successorId"] is None
