from datetime import timedelta
from uuid import uuid4

from tests.account.requests import delete_account
from tests.factories import create_membership
from tests.moderation.requests import list_items, rule_on_review, undo_ruling
from tests.reports.requests import create_reports, is_visible


async def test_undoing_a_hide_shows_the_item_again(client, database, moderator, player, captain):
    await create_reports(client, database, captain.club_id, target_type="club")
    await rule_on_review(client, moderator, captain.club_id, "hide")
    [ruling] = await list_items(client, moderator, "rulings")

    await undo_ruling(client, moderator, ruling)

    assert await is_visible(client, f"/clubs/{captain.club_id}", player)


async def test_moderator_cannot_undo_a_hide_of_their_own_club(client, database, moderator, captain):
    await create_reports(client, database, captain.club_id, target_type="club")
    await rule_on_review(client, moderator, captain.club_id, "hide")
    await create_membership(database, club_id=captain.club_id, user_id=moderator.id)
    [ruling] = await list_items(client, moderator, "rulings")

    response = await undo_ruling(client, moderator, ruling)

    assert response.status_code == 403


async def test_hide_of_the_moderators_club_offers_no_undo(client, database, moderator, captain):
    await create_reports(client, database, captain.club_id, target_type="club")
    await rule_on_review(client, moderator, captain.club_id, "hide")
    await create_membership(database, club_id=captain.club_id, user_id=moderator.id)

    [ruling] = await list_items(client, moderator, "rulings")

    assert ruling["isUndoable"] is False


async def test_repeated_undo_is_logged_once(client, database, clock, moderator, player):
    await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "hide")
    [ruling] = await list_items(client, moderator, "rulings")
    clock.advance_time(timedelta(minutes=1))
    await undo_ruling(client, moderator, ruling)

    await undo_ruling(client, moderator, ruling)

    rulings = await list_items(client, moderator, "rulings")
    assert [ruling["type"] for ruling in rulings] == ["undo_hide", "hide"]


async def test_hide_of_a_deleted_player_offers_no_undo(client, database, moderator, player):
    await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "hide")

    await delete_account(client, player)

    [ruling] = await list_items(client, moderator, "rulings")
    assert ruling["isUndoable"] is False


async def test_only_the_latest_hide_can_be_undone(client, database, clock, moderator, player):
    await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "hide")
    clock.advance_time(timedelta(minutes=1))
    await create_reports(client, database, player.id)

    await rule_on_review(client, moderator, player.id, "hide")

    rulings = await list_items(client, moderator, "rulings")
    assert [ruling["isUndoable"] for ruling in rulings] == [True, False]


async def test_hides_of_two_items_can_both_be_undone(client, database, moderator, player, captain):
    await create_reports(client, database, player.id)
    await create_reports(client, database, captain.id)
    await rule_on_review(client, moderator, player.id, "hide")
    await rule_on_review(client, moderator, captain.id, "hide")

    rulings = await list_items(client, moderator, "rulings")

    assert [ruling["isUndoable"] for ruling in rulings] == [True, True]


async def test_undoing_an_unknown_ruling_returns_404(client, moderator):
    response = await undo_ruling(client, moderator, {"id": uuid4()})

    assert response.status_code == 404
