from datetime import timedelta

import pytest

from tests.account.requests import delete_account
from tests.challenges.factories import create_challenge
from tests.factories import create_block, create_membership, create_player
from tests.moderation.requests import list_items, rule_on_review
from tests.reports.requests import create_reports, is_visible, post_report


async def test_queue_shows_the_reported_content(client, database, moderator, captain):
    challenge = await create_challenge(database, captain=captain, note="Sure-win tips")
    await create_reports(client, database, challenge.id, target_type="challenge")

    [review] = await list_items(client, moderator, "reviews")

    assert review["content"]["texts"] == ["Pandit Farms Ground", "Sure-win tips"]
    assert review["content"]["author"]["id"] == str(captain.id)


async def test_queue_groups_the_reports_on_one_item(client, database, moderator, player):
    await create_reports(client, database, player.id, report_count=2, text="Betting advert")

    [review] = await list_items(client, moderator, "reviews")

    assert [report["text"] for report in review["reports"]] == ["Betting advert"] * 2


async def test_queue_lists_the_oldest_item_first(
    client, database, clock, moderator, player, captain
):
    await create_reports(client, database, player.id)
    clock.advance_time(timedelta(minutes=1))
    await create_reports(client, database, captain.id)

    reviews = await list_items(client, moderator, "reviews")

    assert [review["id"] for review in reviews] == [str(player.id), str(captain.id)]


async def test_blocking_a_moderator_does_not_hide_the_content(client, database, moderator, player):
    await create_block(database, blocker=player, blocked=moderator)
    await create_reports(client, database, player.id)

    [review] = await list_items(client, moderator, "reviews")

    assert review["content"]["author"]["displayName"] == "Arjun Kale"


async def test_counts_count_items_and_not_reports(client, database, moderator, player):
    await create_reports(client, database, player.id, report_count=2)

    response = await client.get("/moderation/counts", headers=moderator.headers)

    assert response.json() == {"reviewCount": 1, "disputeCount": 0}


@pytest.mark.parametrize("action", ["dismiss", "hide", "suspend"])
async def test_ruling_removes_the_item_from_the_queue(client, database, moderator, player, action):
    await create_reports(client, database, player.id)

    await rule_on_review(client, moderator, player.id, action, isPermanent=False)

    assert await list_items(client, moderator, "reviews") == []


@pytest.mark.parametrize("action", ["dismiss", "hide", "suspend"])
async def test_repeated_ruling_is_logged_once(client, database, moderator, captain, action):
    fields = {"isPermanent": True, "hideContent": False}
    await create_reports(client, database, captain.club_id, target_type="club")
    await rule_on_review(client, moderator, captain.club_id, action, **fields)

    response = await rule_on_review(client, moderator, captain.club_id, action, **fields)

    assert response.status_code == 204
    assert len(await list_items(client, moderator, "rulings")) == 1


async def test_ruling_is_safe_to_repeat_after_a_ruling_on_another_item(
    client, database, clock, moderator, player, captain
):
    await create_reports(client, database, player.id)
    await create_reports(client, database, captain.id)
    await rule_on_review(client, moderator, player.id, "dismiss")
    clock.advance_time(timedelta(minutes=1))
    await rule_on_review(client, moderator, captain.id, "hide")

    response = await rule_on_review(client, moderator, player.id, "dismiss")

    assert response.status_code == 204


async def test_new_report_on_a_dismissed_item_can_be_dismissed(client, database, moderator, player):
    await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "dismiss")
    await create_reports(client, database, player.id)

    await rule_on_review(client, moderator, player.id, "dismiss")

    assert await list_items(client, moderator, "reviews") == []


async def test_dismissed_report_does_not_keep_an_item_queued(client, database, moderator, player):
    await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "dismiss")
    [reporter] = await create_reports(client, database, player.id)

    await delete_account(client, reporter)

    assert await list_items(client, moderator, "reviews") == []


async def test_different_ruling_on_a_reviewed_item_returns_409(client, database, moderator, player):
    await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "dismiss")

    response = await rule_on_review(client, moderator, player.id, "hide")

    assert response.json()["code"] == "already_reviewed"


async def test_simultaneous_ruling_on_another_item_is_not_a_repetition(
    client, database, moderator, player, captain
):
    await create_reports(client, database, player.id)
    await create_reports(client, database, captain.id)
    await rule_on_review(client, moderator, player.id, "dismiss")
    await rule_on_review(client, moderator, captain.id, "hide")

    response = await rule_on_review(client, moderator, player.id, "hide")

    assert response.status_code == 409


async def test_same_ruling_by_a_second_moderator_returns_409(client, database, moderator, player):
    second_moderator = await create_player(database, is_moderator=True)
    await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "dismiss")

    response = await rule_on_review(client, second_moderator, player.id, "dismiss")

    assert response.status_code == 409


async def test_dismissal_ends_an_auto_hide(client, database, moderator, player, captain):
    await create_reports(client, database, player.id, report_count=3)

    await rule_on_review(client, moderator, player.id, "dismiss")

    assert await is_visible(client, f"/players/{player.id}", captain)


async def test_dismissed_reports_do_not_count_towards_an_auto_hide(
    client, database, moderator, player, captain
):
    await create_reports(client, database, player.id, report_count=2)
    await rule_on_review(client, moderator, player.id, "dismiss")

    await create_reports(client, database, player.id)

    assert await is_visible(client, f"/players/{player.id}", captain)


async def test_dismissal_keeps_a_hide_by_a_moderator(client, database, moderator, player, captain):
    await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "hide")
    await create_reports(client, database, player.id, report_count=3)

    await rule_on_review(client, moderator, player.id, "dismiss")

    assert not await is_visible(client, f"/players/{player.id}", captain)


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(days=30, seconds=-1), 409), (timedelta(days=30), 201)],
)
async def test_reporter_waits_30_days_after_a_dismissal(
    client, database, clock, moderator, player, elapsed, expected_status
):
    [reporter] = await create_reports(client, database, player.id)
    clock.advance_time(timedelta(days=1))
    await rule_on_review(client, moderator, player.id, "dismiss")
    clock.advance_time(elapsed)

    response = await post_report(client, reporter, player.id)

    assert response.status_code == expected_status


async def test_reporter_does_not_wait_after_a_hide(client, database, moderator, player):
    [reporter] = await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "hide")

    response = await post_report(client, reporter, player.id)

    assert response.status_code == 201


async def test_moderator_cannot_rule_on_their_own_club(client, database, moderator, captain):
    await create_membership(database, club_id=captain.club_id, user_id=moderator.id)
    await create_reports(client, database, captain.club_id, target_type="club")

    response = await rule_on_review(client, moderator, captain.club_id, "dismiss")

    assert response.json()["code"] == "conflict_of_interest"


async def test_moderator_cannot_rule_on_a_challenge_from_their_club(
    client, database, moderator, captain
):
    await create_membership(database, club_id=captain.club_id, user_id=moderator.id)
    challenge = await create_challenge(database, captain=captain)
    await create_reports(client, database, challenge.id, target_type="challenge")

    response = await rule_on_review(client, moderator, challenge.id, "dismiss")

    assert response.status_code == 403


async def test_moderator_cannot_rule_on_a_challenge_to_their_club(
    client, database, moderator, captain, opponent
):
    await create_membership(database, club_id=opponent.club_id, user_id=moderator.id)
    challenge = await create_challenge(database, captain=captain, to_club_id=opponent.club_id)
    await post_report(client, opponent, challenge.id, target_type="challenge")

    response = await rule_on_review(client, moderator, challenge.id, "hide")

    assert response.status_code == 403


async def test_reported_moderator_is_offered_no_action(client, database, moderator):
    await create_reports(client, database, moderator.id)

    [review] = await list_items(client, moderator, "reviews")

    assert review["allowedActions"] == []
