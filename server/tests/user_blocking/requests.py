async def block_user(client, blocker, blocked_id):
    return await client.put(f"/blocks/{blocked_id}", headers=blocker.headers)


async def unblock_user(client, blocker, blocked_id):
    return await client.delete(f"/blocks/{blocked_id}", headers=blocker.headers)


async def list_blocked_users(client, blocker, **params):
    return (await client.get("/blocks", params=params, headers=blocker.headers)).json()
