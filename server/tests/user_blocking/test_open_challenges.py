from tappa.challenges.models import IS_OPEN_CHALLENGE, Challenge
from tests.challenges.factories import create_challenge
from tests.challenges.requests import create_counter
from tests.rows import get_row, list_rows
from tests.user_blocking.requests import block_user


async def test_block_cancels_the_challenge_sent_to_the_blocked_captain(
    client, database, captain, opponent
):
    challenge = await create_challenge(database, captain=captain, to_club_id=opponent.club_id)

    await block_user(client, captain, opponent.id)

    assert (await get_row(database, Challenge, challenge.id)).status == "cancelled"


async def test_block_declines_the_challenge_received_from_the_blocked_captain(
    client, database, captain, opponent
):
    challenge = await create_challenge(database, captain=opponent, to_club_id=captain.club_id)

    await block_user(client, captain, opponent.id)

    assert (await get_row(database, Challenge, challenge.id)).status == "declined"


async def test_blocking_the_author_of_a_counter_reposts_the_original(
    client, database, captain, opponent
):
    original = await create_challenge(database, captain=captain, overs=20)
    await create_counter(client, original.id, opponent, overs=15)

    await block_user(client, captain, opponent.id)

    [repost] = await list_rows(database, Challenge, IS_OPEN_CHALLENGE)
    assert (repost.to_club_id, repost.overs) == (None, 20)


async def test_blocking_a_co_captain_keeps_the_clubs_challenges(
    client, database, captain, opponent, co_captain
):
    challenge = await create_challenge(database, captain=captain, to_club_id=opponent.club_id)

    await block_user(client, captain, co_captain.id)

    assert (await get_row(database, Challenge, challenge.id)).status == "open"


async def test_blocked_captain_keeps_the_challenge_from_a_third_club(
    client, database, captain, opponent, player
):
    challenge = await create_challenge(database, captain=opponent, to_club_id=captain.club_id)

    await block_user(client, player, captain.id)

    assert (await get_row(database, Challenge, challenge.id)).status == "open"


async def test_blocker_keeps_the_challenge_from_a_third_club(
    client, database, captain, opponent, player
):
    challenge = await create_challenge(database, captain=opponent, to_club_id=captain.club_id)

    await block_user(client, captain, player.id)

    assert (await get_row(database, Challenge, challenge.id)).status == "open"
