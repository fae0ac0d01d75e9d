from datetime import timedelta

import pytest

from tappa.challenges.models import IS_OPEN_CHALLENGE, Challenge
from tappa.jobs.challenges import expire_challenges
from tappa.users.models import ViolationReason
from tests.challenges.factories import START_AT
from tests.challenges.requests import (
    accept_challenge,
    cancel_challenge,
    counter_challenge,
    create_counter,
    decline_challenge,
    get_acting_club,
    get_challenge,
)
from tests.clubs.requests import archive_club
from tests.rows import list_rows, update_row


@pytest.fixture
async def counter_id(client, opponent, open_challenge):
    return await create_counter(client, open_challenge.id, opponent, overs=15)


async def create_repost(client, counter_id, captain):
    return (await decline_challenge(client, counter_id, captain)).json()["successorId"]


async def count_open_challenges(database):
    return len(await list_rows(database, Challenge, IS_OPEN_CHALLENGE))


async def test_declining_counter_reposts_the_original_terms(client, captain, counter_id):
    repost_id = await create_repost(client, counter_id, captain)

    repost = (await get_challenge(client, repost_id, captain)).json()

    expected = {
        "status": "open",
        "fromClubId": str(captain.club_id),
        "toClubId": None,
        "overs": 20,
        "isRepost": True,
    }
    assert repost.items() >= expected.items()


async def test_repost_keeps_the_original_note(
    client, database, captain, open_challenge, counter_id
):
    await update_row(database, Challenge, open_challenge.id, note="Bring bats")

    repost_id = await create_repost(client, counter_id, captain)

    assert (await get_challenge(client, repost_id, captain)).json()["note"] == "Bring bats"


async def test_detail_announces_the_repost_before_the_decline(client, captain, counter_id):
    acting_club = await get_acting_club(client, counter_id, captain)

    assert acting_club["repostsOnClose"]


async def test_withdrawing_counter_reposts(client, database, opponent, counter_id):
    response = await cancel_challenge(client, counter_id, opponent)

    assert response.json()["status"] == "cancelled"
    assert await count_open_challenges(database) == 1


async def test_declining_the_home_clubs_counter_reposts(
    client, database, captain, opponent, counter_id
):
    second_counter_id = await create_counter(client, counter_id, captain, overs=18)

    await decline_challenge(client, second_counter_id, opponent)

    [repost] = await list_rows(database, Challenge, IS_OPEN_CHALLENGE)
    assert repost.overs == 20


async def test_expired_counter_reposts(client, database, opponent, open_challenge):
    earlier_start_at = START_AT - timedelta(days=1)
    await create_counter(client, open_challenge.id, opponent, startAt=earlier_start_at.isoformat())

    await expire_challenges(database, earlier_start_at)

    [repost] = await list_rows(database, Challenge, IS_OPEN_CHALLENGE)
    assert repost.start_at == START_AT


async def test_repeated_decline_reposts_once(client, database, captain, counter_id):
    await decline_challenge(client, counter_id, captain)

    await decline_challenge(client, counter_id, captain)

    assert await count_open_challenges(database) == 1


async def test_no_repost_two_hours_before_the_original_start(
    client, clock, database, captain, opponent, open_challenge
):
    later_start_at = (START_AT + timedelta(days=1)).isoformat()
    counter_id = await create_counter(client, open_challenge.id, opponent, startAt=later_start_at)
    clock.set_time(START_AT - timedelta(hours=2))

    await decline_challenge(client, counter_id, captain)

    assert await count_open_challenges(database) == 0


async def test_no_repost_of_directed_challenge(
    client, database, captain, opponent, directed_challenge
):
    counter_id = await create_counter(client, directed_challenge.id, opponent)

    await decline_challenge(client, counter_id, captain)

    assert await count_open_challenges(database) == 0


async def test_no_repost_when_the_home_club_cancels(client, database, captain, counter_id):
    second_counter_id = await create_counter(client, counter_id, captain, overs=18)

    await cancel_challenge(client, second_counter_id, captain)

    assert await count_open_challenges(database) == 0


async def test_no_repost_of_hidden_original(client, database, captain, open_challenge, counter_id):
    await update_row(database, Challenge, open_challenge.id, hidden_reason=ViolationReason.SPAM)

    await decline_challenge(client, counter_id, captain)

    assert await count_open_challenges(database) == 0


@pytest.mark.usefixtures("counter_id")
async def test_archiving_the_countering_club_reposts(client, database, captain, opponent):
    await archive_club(client, opponent)

    [repost] = await list_rows(database, Challenge, IS_OPEN_CHALLENGE)
    assert repost.from_club_id == captain.club_id


@pytest.mark.usefixtures("counter_id", "directed_challenge")
async def test_archiving_the_home_club_leaves_nothing_open(client, database, captain):
    await archive_club(client, captain)

    assert await count_open_challenges(database) == 0


async def test_countering_club_can_accept_the_repost(client, captain, opponent, counter_id):
    repost_id = await create_repost(client, counter_id, captain)

    response = await accept_challenge(client, repost_id, opponent)

    assert response.json()["overs"] == 20


async def test_countering_club_cannot_counter_the_repost(client, captain, opponent, counter_id):
    repost_id = await create_repost(client, counter_id, captain)

    response = await counter_challenge(client, repost_id, opponent)

    assert (response.status_code, response.json()["code"]) == (403, "repeated_counter")


async def test_countering_club_cannot_counter_a_later_repost(
    client, captain, opponent, third_captain, counter_id
):
    first_repost_id = await create_repost(client, counter_id, captain)
    second_counter_id = await create_counter(client, first_repost_id, third_captain)
    second_repost_id = await create_repost(client, second_counter_id, captain)

    response = await counter_challenge(client, second_repost_id, opponent)

    assert response.json()["code"] == "repeated_counter"


async def test_repost_stays_declined_for_a_club_that_declined_the_original(
    client, captain, opponent, third_captain, open_challenge
):
    await decline_challenge(client, open_challenge.id, third_captain)
    counter_id = await create_counter(client, open_challenge.id, opponent)

    repost_id = await create_repost(client, counter_id, captain)

    assert (await get_acting_club(client, repost_id, third_captain))["hasDeclined"]
