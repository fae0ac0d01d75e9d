from tests.notifications.factories import create_notification, create_notification_history
from tests.notifications.requests import (
    get_unread_count,
    list_notifications,
    mark_all_read,
    mark_read,
)


async def test_unread_count_excludes_read_notifications(client, database, player):
    await create_notification(database, user=player, read=False)
    await create_notification(database, user=player, read=True)

    assert await get_unread_count(client, player) == 1


async def test_unread_count_stops_at_100(client, database, player):
    await create_notification_history(database, user=player, notification_count=101)

    assert await get_unread_count(client, player) == 100


async def test_marking_one_read_leaves_the_others_unread(client, database, player):
    newest, _oldest = await create_notification_history(database, user=player, notification_count=2)

    await mark_read(client, player, newest)

    assert [item["read"] for item in await list_notifications(client, player)] == [True, False]


async def test_marking_read_is_safe_to_repeat(client, database, player):
    notification = await create_notification(database, user=player, read=True)

    response = await mark_read(client, player, notification)

    assert response.status_code == 204


async def test_notification_of_another_user_cannot_be_marked(client, database, captain, player):
    notification = await create_notification(database, user=captain)

    response = await mark_read(client, player, notification)

    assert response.status_code == 404
    assert await get_unread_count(client, captain) == 1


async def test_marking_all_read_clears_the_count(client, database, player):
    await create_notification_history(database, user=player, notification_count=2)

    await mark_all_read(client, player)

    assert await get_unread_count(client, player) == 0


async def test_marking_all_read_does_not_affect_another_user(client, database, captain, player):
    await create_notification(database, user=captain)

    await mark_all_read(client, player)

    assert await get_unread_count(client, captain) == 1
