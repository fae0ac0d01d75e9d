import asyncio
from datetime import timedelta
from uuid import uuid4

from tappa.notifications.models import Notification, NotificationType
from tappa.reports.models import Report
from tests.account.requests import delete_account
from tests.challenges.factories import create_challenge
from tests.factories import create_block, create_player
from tests.reports.requests import create_reports, is_visible, post_report
from tests.rows import list_rows


async def report_new_players(client, database, reporter, report_count):
    targets = [await create_player(database) for _ in range(report_count)]
    return [await post_report(client, reporter, target.id) for target in targets]


async def test_second_open_report_on_a_target_returns_409(client, player, captain):
    await post_report(client, player, captain.id)

    response = await post_report(client, player, captain.id)

    assert response.json()["code"] == "already_reported"


async def test_retried_report_returns_the_first_one(client, player, captain):
    first_response = await post_report(client, player, captain.id, idempotency_key="report-1")

    response = await post_report(client, player, captain.id, idempotency_key="report-1")

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_edited_retry_returns_409(client, player, captain):
    await post_report(client, player, captain.id, idempotency_key="report-1")

    response = await post_report(
        client, player, captain.id, idempotency_key="report-1", text="Edited"
    )

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


async def test_eleventh_report_in_a_day_returns_429(client, database, player):
    responses = await report_new_players(client, database, player, 11)

    assert [response.status_code for response in responses] == [201] * 10 + [429]


async def test_daily_limit_ends_after_24_hours(client, database, clock, player, captain):
    await report_new_players(client, database, player, 10)
    clock.advance_time(timedelta(hours=24))

    response = await post_report(client, player, captain.id)

    assert response.status_code == 201


async def test_daily_limit_is_per_reporter(client, database, player, captain):
    await report_new_players(client, database, player, 10)

    response = await post_report(client, captain, player.id)

    assert response.status_code == 201


async def test_owner_cannot_report_their_club(client, captain):
    response = await post_report(client, captain, captain.club_id, target_type="club")

    assert response.json()["code"] == "own_content_report"


async def test_unknown_target_returns_404(client, player):
    response = await post_report(client, player, uuid4())

    assert response.status_code == 404


async def test_deleted_player_cannot_be_reported(client, player, captain):
    await delete_account(client, player)

    response = await post_report(client, captain, player.id)

    assert response.status_code == 404


async def test_user_who_blocked_the_reporter_can_be_reported(client, database, player, captain):
    await create_block(database, blocker=captain, blocked=player)

    response = await post_report(client, player, captain.id)

    assert response.status_code == 201


async def test_two_reports_do_not_hide_a_player(client, database, player, captain):
    await create_reports(client, database, captain.id, report_count=2)

    assert await is_visible(client, f"/players/{captain.id}", player)


async def test_reports_on_another_item_do_not_hide_a_player(client, database, player, captain):
    await create_reports(client, database, captain.club_id, target_type="club", report_count=2)

    await create_reports(client, database, captain.id)

    assert await is_visible(client, f"/players/{captain.id}", player)


async def test_third_report_hides_a_player(client, database, player, captain):
    await create_reports(client, database, captain.id, report_count=3)

    assert not await is_visible(client, f"/players/{captain.id}", player)


async def test_third_report_hides_a_club(client, database, player, captain):
    await create_reports(client, database, captain.club_id, target_type="club", report_count=3)

    assert not await is_visible(client, f"/clubs/{captain.club_id}", player)


async def test_third_report_hides_a_challenge(client, database, player, captain):
    challenge = await create_challenge(database, captain=captain)

    await create_reports(client, database, challenge.id, target_type="challenge", report_count=3)

    assert not await is_visible(client, f"/challenges/{challenge.id}", player)


async def test_hidden_player_sees_the_most_frequent_reason(client, database, player):
    await create_reports(client, database, player.id, reason="spam")

    await create_reports(client, database, player.id, reason="fake", report_count=2)

    response = await client.get("/me", headers=player.headers)
    assert response.json()["hiddenReason"] == "fake"


async def test_three_simultaneous_reports_hide_the_target_once(client, database, player):
    reporters = [await create_player(database) for _ in range(3)]

    await asyncio.gather(*(post_report(client, reporter, player.id) for reporter in reporters))

    notifications = await list_rows(database, Notification)
    assert [notification.type for notification in notifications] == [NotificationType.USER_HIDDEN]
    assert len(await list_rows(database, Report)) == 3
