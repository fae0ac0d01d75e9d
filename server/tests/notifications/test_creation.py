from tappa.notifications.models import Notification, NotificationType
from tappa.notifications.service import CHANGE_EVENT_TYPES, create_notifications
from tests.clock import START_TIME
from tests.factories import create_block
from tests.rows import list_rows, update_row


async def notify_users(database, *recipients, actor, now=START_TIME):
    await database.run_write(
        lambda session: create_notifications(
            session,
            NotificationType.CLUB_ARCHIVED,
            recipient_ids=[recipient.id for recipient in recipients],
            ref_id=actor.club_id,
            club_id=actor.club_id,
            actor_id=actor.id,
            now=now,
        )
    )


async def list_notified_user_ids(database):
    return [notification.user_id for notification in await list_rows(database, Notification)]


def test_every_type_begins_with_a_subject():
    assert {member.subject for member in NotificationType} == set(CHANGE_EVENT_TYPES)


async def test_repeated_recipient_is_notified_once(database, captain, player):
    await notify_users(database, player, player, actor=captain)

    assert await list_notified_user_ids(database) == [player.id]


async def test_actor_is_not_notified(database, captain, player):
    await notify_users(database, captain, player, actor=captain)

    assert await list_notified_user_ids(database) == [player.id]


async def test_user_who_blocked_the_actor_is_not_notified(database, captain, opponent, player):
    await create_block(database, blocker=opponent, blocked=captain)

    await notify_users(database, opponent, player, actor=captain)

    assert await list_notified_user_ids(database) == [player.id]


async def test_user_whom_the_actor_blocked_is_not_notified(database, captain, opponent, player):
    await create_block(database, blocker=captain, blocked=opponent)

    await notify_users(database, opponent, player, actor=captain)

    assert await list_notified_user_ids(database) == [player.id]


async def test_repeat_makes_a_read_notification_unread(database, captain, player):
    await notify_users(database, player, actor=captain)
    [notification] = await list_rows(database, Notification)
    await update_row(database, Notification, notification.id, read=True)

    await notify_users(database, player, actor=captain)

    assert [row.read for row in await list_rows(database, Notification)] == [False]


async def test_notification_from_another_actor_is_no_repeat(database, captain, co_captain, player):
    await notify_users(database, player, actor=captain)

    await notify_users(database, player, actor=co_captain)

    assert await list_notified_user_ids(database) == [player.id, player.id]
