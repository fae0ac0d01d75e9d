from datetime import timedelta

import pytest

from tests.challenges.factories import START_AT
from tests.clock import START_TIME
from tests.factories import create_block, create_captain, create_membership
from tests.matches.factories import create_match
from tests.matches.requests import answer_availability, post_match_action
from tests.matches.scenarios import YESTERDAY, play_match

ONE_WEEK = timedelta(days=7)


async def get_page(client, path, viewer, **params):
    response = await client.get(path, params=params, headers=viewer.headers)
    return response.raise_for_status().json()


def list_match_ids(page):
    return [item["match"]["id"] for item in page["items"]]


async def test_upcoming_matches_page_soonest_first(client, database, match, captain, opponent):
    later_match = await create_match(
        database, home=opponent, away=captain, start_at=match.start_at + ONE_WEEK
    )
    await create_match(database, home=opponent, away=await create_captain(database))

    first_page = await get_page(client, "/me/matches", captain, limit=1)
    second_page = await get_page(client, "/me/matches", captain, cursor=first_page["nextCursor"])

    assert list_match_ids(first_page) == [str(match.id)]
    assert list_match_ids(second_page) == [str(later_match.id)]


@pytest.mark.usefixtures("match")
async def test_past_matches_page_newest_first(client, database, captain, opponent):
    newer_match = await play_match(client, database, home=captain, away=opponent)
    older_match = await play_match(
        client, database, home=captain, away=opponent, start_at=YESTERDAY - ONE_WEEK
    )

    first_page = await get_page(client, "/me/matches", captain, period="past", limit=1)
    second_page = await get_page(
        client, "/me/matches", captain, period="past", cursor=first_page["nextCursor"]
    )

    assert list_match_ids(first_page) == [str(newer_match.id)]
    assert list_match_ids(second_page) == [str(older_match.id)]


@pytest.mark.parametrize(("period", "start_at"), [("upcoming", START_AT), ("past", YESTERDAY)])
async def test_matches_of_other_clubs_add_no_page(
    client, database, run_jobs_at, player, captain, opponent, period, start_at
):
    await create_match(database, home=captain, away=opponent, start_at=start_at)
    await create_match(database, home=captain, away=opponent, start_at=start_at)
    await run_jobs_at(START_TIME)

    page = await get_page(client, "/me/matches", player, period=period, limit=1)

    assert page == {"items": [], "nextCursor": None}


async def test_upcoming_match_holds_the_users_answer(client, match, member):
    await answer_availability(client, match, member, available=False)

    [item] = (await get_page(client, "/me/matches", member))["items"]

    assert (item["clubId"], item["isCaptain"]) == (str(member.club_id), False)
    assert (item["available"], item["canAnswerAvailability"]) == (False, True)


async def test_member_of_both_clubs_sees_the_match_once_as_its_captain(
    client, database, match, captain, opponent
):
    await create_membership(database, club_id=opponent.club_id, user_id=captain.id)

    page = await get_page(client, "/me/matches", captain)

    assert [item["clubId"] for item in page["items"]] == [str(match.home_club_id)]


async def test_club_history_holds_results_and_no_shows(client, database, clock, captain, opponent):
    completed_match = await play_match(client, database, home=opponent, away=captain)
    early_cancellation = await create_match(database, home=captain, away=opponent)
    late_cancellation = await create_match(database, home=captain, away=opponent)
    await post_match_action(client, early_cancellation, captain, "cancel")
    clock.set_time(late_cancellation.start_at - timedelta(hours=1))
    await post_match_action(client, late_cancellation, captain, "cancel")

    page = await get_page(client, f"/clubs/{captain.club_id}/matches", opponent)

    match_ids = [item["id"] for item in page["items"]]
    assert match_ids == [str(late_cancellation.id), str(completed_match.id)]


async def test_club_history_omits_the_matches_of_other_clubs(client, database, captain, opponent):
    await play_match(client, database, home=opponent, away=await create_captain(database))

    page = await get_page(client, f"/clubs/{captain.club_id}/matches", captain)

    assert page["items"] == []


async def test_player_history_holds_only_attended_matches(
    client, database, captain, member, opponent
):
    match = await play_match(client, database, home=opponent, away=captain, teammates=[member])
    await play_match(client, database, home=opponent, away=captain)

    page = await get_page(client, f"/players/{member.id}/matches", opponent)

    assert list_match_ids(page) == [str(match.id)]
    assert page["items"][0]["clubId"] == str(member.club_id)


@pytest.mark.parametrize("path", ["/clubs/{0.club_id}/matches", "/players/{0.id}/matches"])
async def test_history_across_a_block_returns_404(client, database, captain, player, path):
    await create_block(database, blocker=captain, blocked=player)

    response = await client.get(path.format(captain), headers=player.headers)

    assert response.status_code == 404
