from tappa.notifications.models import Notification
from tests.rows import list_rows


async def list_recipient_ids(database, notification_type):
    """One id per stored notification of `notification_type`, sorted."""
    notifications = await list_rows(database, Notification, Notification.type == notification_type)
    return sorted(notification.user_id for notification in notifications)


async def list_notification_types(database, user):
    notifications = await list_rows(database, Notification, Notification.user_id == user.id)
    return [notification.type for notification in notifications]
