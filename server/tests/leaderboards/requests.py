"""`subject` is "club" or "player"."""

from uuid import UUID


async def get_leaderboard(client, subject, viewer, **params):
    response = await client.get(f"/leaderboards/{subject}s", params=params, headers=viewer.headers)
    return response.raise_for_status().json()


async def list_ranks(client, subject, viewer, **params):
    """Follow every page, and return `(id, rank)` pairs."""
    ranks = []
    while True:
        page = await get_leaderboard(client, subject, viewer, **params)
        ranks += [(UUID(row[subject]["id"]), row["rank"]) for row in page["items"]]
        if page["nextCursor"] is None:
            return ranks
        params["cursor"] = page["nextCursor"]
