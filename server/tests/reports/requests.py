from tests.factories import create_player


async def post_report(
    client, reporter, target_id, *, target_type="user", idempotency_key=None, **fields
):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"} | fields
    return await client.post("/reports", json=body, headers=reporter.build_headers(idempotency_key))


async def create_reports(client, database, target_id, *, report_count=1, **fields):
    """Report the target from `report_count` new players, and return them."""
    reporters = [await create_player(database) for _ in range(report_count)]
    for reporter in reporters:
        response = await post_report(client, reporter, target_id, **fields)
        response.raise_for_status()
    return reporters


async def is_visible(client, path, viewer):
    response = await client.get(path, headers=viewer.headers)
    return response.status_code == 200
