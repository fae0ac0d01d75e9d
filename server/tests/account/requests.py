async def delete_account(client, user):
    return await client.delete("/me", headers=user.headers)
