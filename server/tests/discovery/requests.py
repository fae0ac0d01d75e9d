from uuid import UUID

from tests.localities import KOTHRUD

KOTHRUD_AREA = {"lat": KOTHRUD.lat, "lng": KOTHRUD.lng, "radiusKm": 25}


async def get_nearby(client, segment, viewer, **params):
    return await client.get(
        f"/discover/{segment}", params=KOTHRUD_AREA | params, headers=viewer.headers
    )


async def list_nearby_items(client, segment, viewer, **params):
    """Return the items of all pages."""
    response = await get_nearby(client, segment, viewer, **params)
    page = response.raise_for_status().json()
    if page["nextCursor"] is None:
        return page["items"]
    next_params = params | {"cursor": page["nextCursor"]}
    return page["items"] + await list_nearby_items(client, segment, viewer, **next_params)


async def list_nearby_ids(client, segment, viewer, **params):
    return [UUID(item["id"]) for item in await list_nearby_items(client, segment, viewer, **params)]


async def list_markers(client, segment, viewer, **params):
    response = await get_nearby(client, f"{segment}/map", viewer, **params)
    return response.raise_for_status().json()["markers"]
