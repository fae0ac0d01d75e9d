from dataclasses import replace
from datetime import datetime, timedelta

from tappa.clubs.models import Club
from tests.account.requests import delete_account
from tests.auth.requests import sign_in
from tests.clock import START_TIME
from tests.clubs.requests import post_club
from tests.moderation.requests import list_items, rule_on_review, suspend_player, undo_ruling
from tests.notifications.queries import list_notification_types
from tests.reports.requests import create_reports, is_visible
from tests.rows import get_row


async def get_suspension(client, player):
    return (await client.get("/me", headers=player.headers)).json()["suspension"]


async def test_suspended_user_sees_the_reason_and_the_end(client, database, moderator, player):
    await suspend_player(client, database, moderator, player)

    suspension = await get_suspension(client, player)

    assert suspension["reason"] == "abuse"
    assert datetime.fromisoformat(suspension["until"]) == START_TIME + timedelta(days=7)


async def test_suspended_user_is_notified(client, database, moderator, player):
    await suspend_player(client, database, moderator, player)

    assert await list_notification_types(database, player) == ["user_suspended"]


async def test_posting_resumes_after_7_days(client, database, clock, moderator, player):
    await suspend_player(client, database, moderator, player)
    clock.advance_time(timedelta(days=7))

    response = await post_club(client, player)

    assert response.status_code == 201


async def test_permanent_suspension_does_not_end(client, database, clock, moderator, player):
    await suspend_player(client, database, moderator, player, is_permanent=True)
    clock.advance_time(timedelta(days=300))

    response = await post_club(client, player)

    assert response.json()["code"] == "account_suspended"


async def test_permanent_suspension_passes_on_ownership(
    client, database, moderator, captain, co_captain
):
    await suspend_player(client, database, moderator, captain, is_permanent=True)

    club = await get_row(database, Club, captain.club_id)
    assert club.owner_id == co_captain.id


async def test_7_day_suspension_keeps_the_club(client, database, moderator, captain):
    await suspend_player(client, database, moderator, captain)

    assert not (await get_row(database, Club, captain.club_id)).is_archived


async def test_7_days_cannot_replace_a_permanent_suspension(client, database, moderator, player):
    await suspend_player(client, database, moderator, player, is_permanent=True)
    await create_reports(client, database, player.id)

    response = await rule_on_review(client, moderator, player.id, "suspend", isPermanent=False)

    assert response.json()["code"] == "suspension_unavailable"


async def test_deleted_author_cannot_be_suspended(client, database, moderator, captain):
    await create_reports(client, database, captain.club_id, target_type="club")
    await delete_account(client, captain)

    response = await rule_on_review(client, moderator, captain.club_id, "suspend", isPermanent=True)

    assert response.json()["code"] == "suspension_unavailable"


async def test_suspension_for_a_club_applies_to_its_owner(client, database, moderator, captain):
    await create_reports(client, database, captain.club_id, target_type="club")

    await rule_on_review(client, moderator, captain.club_id, "suspend", isPermanent=False)

    assert await get_suspension(client, captain) is not None


async def test_suspension_hides_the_content_by_default(client, database, moderator, player):
    [reporter] = await create_reports(client, database, player.id)

    await rule_on_review(client, moderator, player.id, "suspend", isPermanent=False)

    assert not await is_visible(client, f"/players/{player.id}", reporter)


async def test_suspension_without_a_hide_ends_an_auto_hide(
    client, database, moderator, player, captain
):
    await create_reports(client, database, player.id, report_count=3)

    await rule_on_review(
        client, moderator, player.id, "suspend", isPermanent=False, hideContent=False
    )

    assert await is_visible(client, f"/players/{player.id}", captain)


async def test_undo_ends_a_suspension(client, database, moderator, player):
    await suspend_player(client, database, moderator, player)
    [ruling] = await list_items(client, moderator, "rulings")

    await undo_ruling(client, moderator, ruling)

    assert await get_suspension(client, player) is None


async def test_expired_suspension_offers_no_undo(client, database, clock, moderator, player):
    await suspend_player(client, database, moderator, player)
    clock.advance_time(timedelta(days=7))

    [ruling] = await list_items(client, moderator, "rulings")

    assert ruling["isUndoable"] is False


async def test_permanent_suspension_offers_an_undo_after_7_days(
    client, database, clock, moderator, player
):
    await suspend_player(client, database, moderator, player, is_permanent=True)
    clock.advance_time(timedelta(days=7))

    [ruling] = await list_items(client, moderator, "rulings")

    assert ruling["isUndoable"] is True


async def test_only_the_latest_suspension_can_be_undone(client, database, clock, moderator, player):
    await suspend_player(client, database, moderator, player)
    clock.advance_time(timedelta(days=1))
    await suspend_player(client, database, moderator, player, is_permanent=True)

    rulings = await list_items(client, moderator, "rulings")

    assert [ruling["isUndoable"] for ruling in rulings] == [True, False]


async def test_suspension_can_be_undone_after_a_hide(client, database, moderator, player):
    await suspend_player(client, database, moderator, player)
    await create_reports(client, database, player.id)
    await rule_on_review(client, moderator, player.id, "hide")

    rulings = await list_items(client, moderator, "rulings")

    assert [ruling["isUndoable"] for ruling in rulings] == [True, True]


async def test_suspension_survives_registering_again(
    client, database, sms_gateway, moderator, player
):
    await suspend_player(client, database, moderator, player, is_permanent=True)
    await delete_account(client, player)

    response = await sign_in(client, sms_gateway, player.phone)

    assert response.json()["user"]["suspension"] == {"until": None, "reason": "abuse"}


async def test_registering_again_keeps_the_end_of_a_suspension(
    client, database, sms_gateway, moderator, player
):
    await suspend_player(client, database, moderator, player)
    suspension = await get_suspension(client, player)
    await delete_account(client, player)

    response = await sign_in(client, sms_gateway, player.phone)

    assert response.json()["user"]["suspension"] == suspension


async def test_undo_ends_the_suspension_of_a_deleted_account(
    client, database, sms_gateway, moderator, player
):
    await suspend_player(client, database, moderator, player, is_permanent=True)
    await delete_account(client, player)
    [ruling] = await list_items(client, moderator, "rulings")

    await undo_ruling(client, moderator, ruling)

    response = await sign_in(client, sms_gateway, player.phone)
    assert response.json()["user"]["suspension"] is None


async def test_undo_keeps_the_suspension_of_another_deleted_account(
    client, database, sms_gateway, moderator, player, captain
):
    await suspend_player(client, database, moderator, captain)
    [ruling] = await list_items(client, moderator, "rulings")
    await suspend_player(client, database, moderator, player)
    await delete_account(client, player)

    await undo_ruling(client, moderator, ruling)

    response = await sign_in(client, sms_gateway, player.phone)
    assert response.json()["user"]["suspension"] is not None


async def test_undo_ends_the_suspension_of_a_number_that_registered_again(
    client, database, sms_gateway, moderator, player
):
    await suspend_player(client, database, moderator, player, is_permanent=True)
    await delete_account(client, player)
    token = (await sign_in(client, sms_gateway, player.phone)).json()["token"]
    [ruling] = await list_items(client, moderator, "rulings")

    await undo_ruling(client, moderator, ruling)

    assert await get_suspension(client, replace(player, token=token)) is None
