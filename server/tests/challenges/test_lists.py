from dataclasses import replace
from datetime import timedelta

import pytest

from tappa.challenges.lists import list_challenges_awaiting_answer
from tappa.challenges.models import ChallengeStatus
from tappa.clubs.models import ClubRole
from tests.challenges.factories import create_challenge
from tests.challenges.requests import decline_challenge, list_user_challenges
from tests.clock import START_TIME
from tests.discovery.requests import list_nearby_ids
from tests.factories import create_club, create_member, create_membership


def list_item_ids(page):
    return [item["id"] for item in page["items"]]


async def list_awaiting_ids(database, user, now=START_TIME):
    summaries = await database.run_read(
        lambda session: list_challenges_awaiting_answer(session, user_id=user.id, now=now)
    )
    return [summary.id for summary in summaries]


async def test_own_list_holds_sent_and_received_challenges(
    client, database, opponent, third_captain, directed_challenge
):
    await create_challenge(database, captain=third_captain)
    later_time = START_TIME + timedelta(minutes=1)
    sent_challenge = await create_challenge(database, captain=opponent, created_at=later_time)

    page = await list_user_challenges(client, opponent)

    assert list_item_ids(page) == [str(sent_challenge.id), str(directed_challenge.id)]


async def test_open_list_omits_closed_and_overdue_challenges(client, database, captain):
    await create_challenge(database, captain=captain, status=ChallengeStatus.CANCELLED)
    await create_challenge(database, captain=captain, start_at=START_TIME)

    page = await list_user_challenges(client, captain, state="open")

    assert page["items"] == []


async def test_closed_list_holds_closed_and_overdue_challenges(client, database, captain):
    await create_challenge(database, captain=captain)
    await create_challenge(database, captain=captain, status=ChallengeStatus.CANCELLED)
    await create_challenge(database, captain=captain, start_at=START_TIME)

    page = await list_user_challenges(client, captain, state="closed")

    assert sorted(item["status"] for item in page["items"]) == ["cancelled", "expired"]


async def test_pages_hold_each_challenge_once(client, database, captain):
    challenges = [await create_challenge(database, captain=captain) for _ in range(3)]
    first_page = await list_user_challenges(client, captain, limit=2)

    last_page = await list_user_challenges(client, captain, cursor=first_page["nextCursor"])

    expected_ids = sorted((str(challenge.id) for challenge in challenges), reverse=True)
    assert list_item_ids(first_page) + list_item_ids(last_page) == expected_ids


async def test_directed_challenge_awaits_only_the_opposing_captain(
    database, captain, opponent, directed_challenge
):
    member = await create_member(database, club_id=opponent.club_id)

    assert await list_awaiting_ids(database, opponent) == [directed_challenge.id]
    assert await list_awaiting_ids(database, captain) == []
    assert await list_awaiting_ids(database, member) == []


@pytest.mark.usefixtures("directed_challenge")
async def test_challenge_does_not_await_a_creator_who_captains_both_clubs(
    database, captain, opponent
):
    await create_membership(
        database, club_id=opponent.club_id, user_id=captain.id, role=ClubRole.CAPTAIN
    )

    assert await list_awaiting_ids(database, captain) == []


async def test_expired_challenge_awaits_no_answer(database, opponent, directed_challenge):
    assert await list_awaiting_ids(database, opponent, now=directed_challenge.expires_at) == []


async def test_decline_unlists_challenge_for_the_clubs_members(
    client, database, opponent, open_challenge
):
    member = await create_member(database, club_id=opponent.club_id)

    await decline_challenge(client, open_challenge.id, opponent)

    assert await list_nearby_ids(client, "challenges", member) == []


async def test_declined_challenge_stays_listed_for_the_captains_other_club(
    client, database, opponent, open_challenge
):
    await create_club(database, owner=opponent)

    await decline_challenge(client, open_challenge.id, opponent)

    assert await list_nearby_ids(client, "challenges", opponent) == [open_challenge.id]


async def test_decline_of_another_challenge_does_not_unlist_it(
    client, database, opponent, open_challenge, directed_challenge
):
    other_club = await create_club(database, owner=opponent)
    await decline_challenge(client, open_challenge.id, replace(opponent, club_id=other_club.id))

    await decline_challenge(client, directed_challenge.id, opponent)

    assert await list_nearby_ids(client, "challenges", opponent) == [open_challenge.id]
