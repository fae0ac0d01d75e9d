async def get_player(client, player, viewer):
    response = await client.get(f"/players/{player.id}", headers=viewer.headers)
    return response.raise_for_status().json()
