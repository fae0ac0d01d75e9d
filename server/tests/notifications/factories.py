from datetime import timedelta

from tappa.notifications.models import Notification, NotificationType
from tests.clock import START_TIME
from tests.rows import insert_row


async def create_notification(database, *, user, **columns):
    defaults = {
        "user_id": user.id,
        "type": NotificationType.USER_HIDDEN,
        "ref_id": user.id,
        "created_at": START_TIME,
    }
    return await insert_row(database, Notification(**defaults | columns))


async def create_notification_history(database, *, user, notification_count):
    """Notifications from before START_TIME, newest first."""
    return [
        await create_notification(
            database, user=user, created_at=START_TIME - timedelta(hours=age_hours)
        )
        for age_hours in range(1, notification_count + 1)
    ]
