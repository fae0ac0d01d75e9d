from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import create_membership, create_player
from tests.matches.factories import create_match
from tests.matches.requests import get_match, submit_result
from tests.matches.scenarios import YESTERDAY, dispute_match
from tests.moderation.requests import list_items, rule_on_dispute, undo_ruling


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
    assert (detail["status"], detail["endReason"]) == ("completed", "result_adopted")
    assert detail["result"]["winnerClubId"] == str(match.away_club_id)


async def test_no_show_is_recorded_against_the_named_club(client, moderator, match):
    await rule_on_dispute(client, moderator, match, "record-no-show", clubId=match.home_club_id)

    detail = await get_match(client, match, moderator)
    assert (detail["status"], detail["endReason"]) == ("cancelled", "no_show")
    assert detail["cancelledByClubId"] == str(match.home_club_id)


async def test_abandoned_dispute_changes_no_score(client, moderator, match):
    await rule_on_dispute(client, moderator, match, "abandon")

    detail = await get_match(client, match, moderator)
    assert (detail["status"], detail["trustScoreChanges"]) == ("abandoned", [])


async def test_adopting_an_unconfirmed_result_gives_half_the_sportsmanship_points(
    client, database, clock, moderator, captain, opponent
):
    match = await create_match(database, home=captain, away=opponent, start_at=YESTERDAY)
    await submit_result(client, match, captain)
    clock.advance_time(timedelta(hours=72))

    await rule_on_dispute(client, moderator, match, "adopt-result", clubId=captain.club_id)

    # 3.125 + 25 + 15 + 20.
    assert (await get_match(client, match, captain))["homeClub"]["trustScore"] == 63


@pytest.mark.parametrize("action", ["adopt-result", "record-no-show", "abandon"])
async def test_repeated_ruling_is_logged_once(client, moderator, match, action):
    await rule_on_dispute(client, moderator, match, action, clubId=match.home_club_id)

    response = await rule_on_dispute(client, moderator, match, action, clubId=match.home_club_id)

    assert response.status_code == 204
    assert len(await list_items(client, moderator, "rulings")) == 1


async def test_different_ruling_on_an_ended_dispute_returns_409(client, moderator, match):
    await rule_on_dispute(client, moderator, match, "adopt-result", clubId=match.home_club_id)

    response = await rule_on_dispute(
        client, moderator, match, "adopt-result", clubId=match.away_club_id
    )

    assert (response.status_code, response.json()["code"]) == (409, "match_action_unavailable")


async def test_no_show_of_the_club_whose_result_was_adopted_returns_409(client, moderator, match):
    club_id = match.home_club_id
    await rule_on_dispute(client, moderator, match, "adopt-result", clubId=club_id)

    response = await rule_on_dispute(client, moderator, match, "record-no-show", clubId=club_id)

    assert response.status_code == 409


async def test_same_ruling_by_a_second_moderator_returns_409(client, database, moderator, match):
    second_moderator = await create_player(database, is_moderator=True)
    await rule_on_dispute(client, moderator, match, "abandon")

    response = await rule_on_dispute(client, second_moderator, match, "abandon")

    assert response.status_code == 409


async def test_abandoning_a_second_dispute_is_not_a_repetition(
    client, database, moderator, match, captain, opponent
):
    second_match = await dispute_match(client, database, home=captain, away=opponent)
    await rule_on_dispute(client, moderator, match, "abandon")

    await rule_on_dispute(client, moderator, second_match, "abandon")

    assert (await get_match(client, second_match, moderator))["status"] == "abandoned"


@pytest.mark.parametrize("action", ["adopt-result", "record-no-show"])
async def test_ruling_for_an_unrelated_club_returns_422(client, moderator, match, action):
    response = await rule_on_dispute(client, moderator, match, action, clubId=uuid4())

    assert response.status_code == 422


async def test_ruling_is_logged_with_its_moderator_and_match(client, moderator, match):
    await rule_on_dispute(client, moderator, match, "abandon")

    [ruling] = await list_items(client, moderator, "rulings")
    assert ruling["moderator"]["displayName"] == "Meera Iyer"
    assert ruling["match"]["id"] == str(match.id)


@pytest.mark.parametrize("club_index", [0, 1], ids=["home", "away"])
async def test_moderator_cannot_rule_on_a_match_of_their_club(
    client, database, moderator, match, club_index
):
    await create_membership(database, club_id=match.club_ids[club_index], user_id=moderator.id)

    response = await rule_on_dispute(client, moderator, match, "abandon")

    assert response.json()["code"] == "conflict_of_interest"


async def test_queue_offers_no_ruling_on_a_match_of_the_moderators_club(
    client, database, moderator, match
):
    await create_membership(database, club_id=match.home_club_id, user_id=moderator.id)

    [dispute] = await list_items(client, moderator, "disputes")

    assert dispute["canRule"] is False


async def test_undoing_an_abandonment_returns_404(client, moderator, match):
    await rule_on_dispute(client, moderator, match, "abandon")
    [ruling] = await list_items(client, moderator, "rulings")

    response = await undo_ruling(client, moderator, ruling)

    assert response.status_code == 404
