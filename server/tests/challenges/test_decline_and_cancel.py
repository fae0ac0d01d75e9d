from tappa.clubs.models import ClubRole, Membership
from tests.challenges.factories import create_challenge
from tests.challenges.requests import (
    accept_challenge,
    cancel_challenge,
    decline_challenge,
    get_acting_club,
)
from tests.rows import update_row


async def test_declining_directed_challenge_closes_it(client, opponent, directed_challenge):
    response = await decline_challenge(client, directed_challenge.id, opponent)

    assert response.json()["status"] == "declined"


async def test_open_challenge_stays_open_to_other_clubs_after_a_decline(
    client, opponent, third_captain, open_challenge
):
    await decline_challenge(client, open_challenge.id, opponent)

    response = await accept_challenge(client, open_challenge.id, third_captain)

    assert response.status_code == 201


async def test_club_can_still_answer_an_open_challenge_that_it_declined(
    client, opponent, open_challenge
):
    await decline_challenge(client, open_challenge.id, opponent)

    acting_club = await get_acting_club(client, open_challenge.id, opponent)

    assert acting_club["hasDeclined"]
    assert acting_club["allowedActions"] == ["accept", "counter"]


async def test_declining_is_safe_to_repeat(client, opponent, directed_challenge):
    await decline_challenge(client, directed_challenge.id, opponent)

    response = await decline_challenge(client, directed_challenge.id, opponent)

    assert response.status_code == 200


async def test_club_can_decline_a_second_challenge(
    client, opponent, open_challenge, directed_challenge
):
    await decline_challenge(client, open_challenge.id, opponent)

    response = await decline_challenge(client, directed_challenge.id, opponent)

    assert response.json()["status"] == "declined"


async def test_club_cannot_decline_its_own_challenge(client, captain, directed_challenge):
    response = await decline_challenge(client, directed_challenge.id, captain)

    assert response.status_code == 403


async def test_creator_cancels_challenge(client, captain, open_challenge):
    response = await cancel_challenge(client, open_challenge.id, captain)

    assert response.json()["status"] == "cancelled"


async def test_cancelling_is_safe_to_repeat(client, captain, open_challenge):
    await cancel_challenge(client, open_challenge.id, captain)

    response = await cancel_challenge(client, open_challenge.id, captain)

    assert response.status_code == 200


async def test_opponent_cannot_cancel(client, opponent, directed_challenge):
    response = await cancel_challenge(client, directed_challenge.id, opponent)

    assert response.status_code == 403


async def test_co_captain_cannot_cancel(client, co_captain, open_challenge):
    response = await cancel_challenge(client, open_challenge.id, co_captain)

    assert response.status_code == 403


async def test_captain_cancels_challenge_of_a_former_captain(client, database, captain, co_captain):
    challenge = await create_challenge(database, captain=co_captain)
    await update_row(database, Membership, (captain.club_id, co_captain.id), role=ClubRole.PLAYER)

    response = await cancel_challenge(client, challenge.id, captain)

    assert response.json()["status"] == "cancelled"


async def test_accepted_challenge_cannot_be_cancelled(client, captain, opponent, open_challenge):
    await accept_challenge(client, open_challenge.id, opponent)

    response = await cancel_challenge(client, open_challenge.id, captain)

    assert (response.status_code, response.json()["code"]) == (409, "challenge_closed")
