async def get_notification_page(client, user, **params):
    return (await client.get("/notifications", params=params, headers=user.headers)).json()


async def list_notifications(client, user):
    return (await get_notification_page(client, user))["items"]


async def get_notification(client, user, notification):
    return await client.get(f"/notifications/{notification.id}", headers=user.headers)


async def get_unread_count(client, user):
    response = await client.get("/notifications/unread-count", headers=user.headers)
    return response.json()["unreadCount"]


async def mark_read(client, user, notification):
    return await client.put(f"/notifications/{notification.id}/read", headers=user.headers)


async def mark_all_read(client, user):
    return await client.put("/notifications/read", headers=user.headers)


async def list_reminders(client, user):
    return (await client.get("/reminders", headers=user.headers)).json()["reminders"]
