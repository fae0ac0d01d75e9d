import pytest

from tappa.clubs.models import ClubRole
from tests.challenges.requests import (
    accept_challenge,
    counter_challenge,
    get_acting_club,
    get_challenge,
    post_challenge,
)
from tests.factories import create_block, create_member


@pytest.fixture
async def co_captain_block(database, co_captain, opponent):
    """A block between the two clubs that involves neither `captain` nor `opponent`."""
    blocked = await create_member(database, club_id=opponent.club_id, role=ClubRole.CAPTAIN)
    return await create_block(database, blocker=co_captain, blocked=blocked)


async def test_blocked_user_cannot_see_the_blockers_challenge(
    client, database, captain, player, open_challenge
):
    await create_block(database, blocker=captain, blocked=player)

    response = await get_challenge(client, open_challenge.id, player)

    assert response.status_code == 404


async def test_blocked_author_is_anonymous_to_a_teammate(
    client, database, captain, member, open_challenge
):
    await create_block(database, blocker=member, blocked=captain)

    response = await get_challenge(client, open_challenge.id, member)

    assert response.json()["author"]["visibility"] == "anonymous"


async def test_blocked_captain_cannot_challenge_the_blockers_club(
    client, database, captain, opponent
):
    await create_block(database, blocker=opponent, blocked=captain)

    response = await post_challenge(client, captain, toClubId=str(opponent.club_id))

    assert response.status_code == 404


@pytest.mark.usefixtures("co_captain_block")
async def test_blockers_club_cannot_challenge_the_blocked_club(client, captain, opponent):
    response = await post_challenge(client, captain, toClubId=str(opponent.club_id))

    assert (response.status_code, response.json()["code"]) == (403, "opponent_unavailable")


@pytest.mark.usefixtures("co_captain_block")
async def test_blocked_club_cannot_challenge_the_blockers_club(client, captain, opponent):
    response = await post_challenge(client, opponent, toClubId=str(captain.club_id))

    assert (response.status_code, response.json()["code"]) == (403, "opponent_unavailable")


@pytest.mark.usefixtures("co_captain_block")
@pytest.mark.parametrize("send_answer", [accept_challenge, counter_challenge])
async def test_block_between_captains_stops_answers(client, opponent, open_challenge, send_answer):
    response = await send_answer(client, open_challenge.id, opponent)

    assert (response.status_code, response.json()["code"]) == (403, "opponent_unavailable")


@pytest.mark.usefixtures("co_captain_block")
async def test_block_between_captains_leaves_only_decline(client, opponent, directed_challenge):
    acting_club = await get_acting_club(client, directed_challenge.id, opponent)

    assert acting_club["allowedActions"] == ["decline"]
    assert acting_club["acceptErrorCode"] == "opponent_unavailable"


async def test_block_of_an_ordinary_member_does_not_stop_the_clubs(
    client, database, captain, opponent, open_challenge
):
    member = await create_member(database, club_id=opponent.club_id)
    await create_block(database, blocker=captain, blocked=member)

    response = await accept_challenge(client, open_challenge.id, opponent)

    assert response.status_code == 201


async def test_blocks_with_a_third_captain_do_not_stop_the_clubs(
    client, database, opponent, third_captain, open_challenge
):
    await create_block(database, blocker=opponent, blocked=third_captain)
    await create_block(database, blocker=third_captain, blocked=opponent)

    response = await accept_challenge(client, open_challenge.id, opponent)

    assert response.status_code == 201
