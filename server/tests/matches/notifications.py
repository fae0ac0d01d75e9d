from tappa.notifications.models import Notification
from tests.rows import list_rows


async def list_recipient_ids(database, notification_type):
    """One id per stored notification of `notification_type`, sorted."""
    notifications = await list_rows(database, Notification, Notification.type == notification_type)
    return sorted(notification.user_id for notification in notifications)
