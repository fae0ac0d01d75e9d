import pytest

from tests.leaderboards.requests import get_leaderboard
from tests.matches.requests import answer_availability, get_match, submit_result
from tests.matches.scenarios import play_match
from tests.profiles.requests import get_player


@pytest.fixture
async def absent_member(client, clock, match, captain, member, opponent):
    """Was available for `match`, which is completed, but did not attend."""
    (await answer_availability(client, match, member)).raise_for_status()
    clock.set_time(match.result_due_at)
    (await submit_result(client, match, captain)).raise_for_status()
    (await submit_result(client, match, opponent)).raise_for_status()
    return member


async def test_absent_member_is_not_an_attendee(client, match, absent_member, captain, opponent):
    detail = await get_match(client, match, absent_member)

    attendee_ids = {row["player"]["id"] for row in detail["attendees"]}
    assert attendee_ids == {str(captain.id), str(opponent.id)}


async def test_missed_match_is_not_on_the_profile(client, absent_member):
    profile = await get_player(client, absent_member, absent_member)

    assert (profile["stats"]["matchCount"], profile["recentMatches"]) == (0, [])


async def test_missed_match_does_not_count_on_the_leaderboard(
    client, database, absent_member, captain, opponent
):
    await play_match(client, database, home=captain, away=opponent, teammates=[absent_member])

    page = await get_leaderboard(client, "player", absent_member)

    assert page["ownRow"]["matchCount"] == 1
