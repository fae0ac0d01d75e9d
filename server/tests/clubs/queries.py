from tappa.clubs.models import Membership
from tappa.notifications.models import Notification
from tests.rows import get_row, list_rows


async def get_membership(database, member):
    return await get_row(database, Membership, (member.club_id, member.id))


async def list_notification_types(database, user):
    notifications = await list_rows(database, Notification, Notification.user_id == user.id)
    return [notification.type for notification in notifications]
