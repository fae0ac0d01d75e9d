from tappa.jobs.notifications import purge_notifications
from tappa.notifications.models import Notification
from tappa.notifications.service import NOTIFICATION_LIFETIME
from tests.clock import START_TIME
from tests.notifications.factories import create_notification, create_notification_history
from tests.rows import list_rows


async def test_expired_notifications_are_deleted_in_batches(database, monkeypatch, player):
    monkeypatch.setattr("tappa.jobs.notifications.PURGE_BATCH_SIZE", 2)
    await create_notification_history(database, user=player, notification_count=5)

    await purge_notifications(database, START_TIME + NOTIFICATION_LIFETIME)

    assert await list_rows(database, Notification) == []


async def test_notification_is_kept_for_its_whole_lifetime(database, player):
    await create_notification(database, user=player, created_at=START_TIME)

    await purge_notifications(database, START_TIME + NOTIFICATION_LIFETIME)

    assert len(await list_rows(database, Notification)) == 1
