from pydantic_core import to_jsonable_python

from tests.reports.requests import create_reports


async def list_items(client, moderator, list_name):
    response = await client.get(f"/moderation/{list_name}", headers=moderator.headers)
    return response.raise_for_status().json()["items"]


async def rule_on_review(client, moderator, target_id, action, **fields):
    path = f"/moderation/reviews/{target_id}/{action}"
    return await client.post(path, json=fields, headers=moderator.headers)


async def rule_on_dispute(client, moderator, match, action, **fields):
    path = f"/moderation/disputes/{match.id}/{action}"
    return await client.post(path, json=to_jsonable_python(fields), headers=moderator.headers)


async def suspend_player(client, database, moderator, player, *, is_permanent=False):
    await create_reports(client, database, player.id, reason="abuse")
    response = await rule_on_review(
        client, moderator, player.id, "suspend", isPermanent=is_permanent, hideContent=False
    )
    response.raise_for_status()


async def undo_ruling(client, moderator, ruling):
    return await client.post(f"/moderation/rulings/{ruling['id']}/undo", headers=moderator.headers)
