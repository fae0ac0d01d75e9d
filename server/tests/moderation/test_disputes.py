import pytest

from tests.factories import create_membership
from tests.matches.requests import get_match
from tests.matches.scenarios import dispute_match
from tests.moderation.requests import list_items, rule_on_dispute


@pytest.fixture
async def match(client, database, captain, opponent):
    return await dispute_match(client, database, home=captain, away=opponent)


async def test_queue_shows_both_submissions(client, moderator, match):
    [dispute] = await list_items(client, moderator, "disputes")

    winner_ids = {submission["winnerClubId"] for submission in dispute["submissions"]}
    assert winner_ids == {str(match.home_club_id), str(match.away_club_id)}


async def test_adopted_result_completes_the_match(client, moderator, match):
    await rule_on_dispute(client, moderator, match, "adopt-result", clubId=match.away_club_id)

    detail = await get_match(client, match, moderator)
    assert detail["status"] == "completed"
    assert detail["result"]["winnerClubId"] == str(match.away_club_id)


async def test_no_show_is_recorded_against_the_named_club(client, moderator, match):
    await rule_on_dispute(client, moderator, match, "record-no-show", clubId=match.home_club_id)

    detail = await get_match(client, match, moderator)
    assert detail["endReason"] == "no_show"
    assert detail["cancelledByClubId"] == str(match.home_club_id)


async def test_moderator_can_abandon_the_match(client, moderator, match):
    await rule_on_dispute(client, moderator, match, "abandon")

    assert (await get_match(client, match, moderator))["status"] == "abandoned"


async def test_ruling_is_logged_with_its_moderator_and_match(client, moderator, match):
    await rule_on_dispute(client, moderator, match, "abandon")

    [ruling] = await list_items(client, moderator, "rulings")
    assert ruling["moderator"]["displayName"] == "Meera Iyer"
    assert ruling["match"]["id"] == str(match.id)


async def test_moderator_cannot_rule_on_a_match_of_their_club(client, database, moderator, match):
    await create_membership(database, club_id=match.away_club_id, user_id=moderator.id)

    response = await rule_on_dispute(client, moderator, match, "abandon")

    assert response.json()["code"] == "conflict_of_interest"
