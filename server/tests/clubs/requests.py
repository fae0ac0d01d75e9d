from tests.localities import KOTHRUD


def build_club_body(location=KOTHRUD, **fields):
    return {"name": "Kothrud Kings", "lat": location.lat, "lng": location.lng} | fields


async def post_club(client, user, *, idempotency_key=None, **fields):
    headers = user.build_headers(idempotency_key)
    return await client.post("/clubs", json=build_club_body(**fields), headers=headers)


async def update_club(client, club_id, user, **fields):
    return await client.put(
        f"/clubs/{club_id}", json=build_club_body(**fields), headers=user.headers
    )


async def get_club(client, club_id, user):
    return await client.get(f"/clubs/{club_id}", headers=user.headers)


async def archive_club(client, captain):
    return await client.post(f"/clubs/{captain.club_id}/archive", headers=captain.headers)


async def get_club_by_invite_code(client, code, user):
    return await client.get("/invite-link", params={"code": code}, headers=user.headers)


async def revoke_invite_code(client, captain, code):
    return await client.delete(
        f"/clubs/{captain.club_id}/invite-link", params={"code": code}, headers=captain.headers
    )


async def request_to_join(client, club_id, player):
    return await client.put(f"/clubs/{club_id}/join-request", headers=player.headers)


async def withdraw_join_request(client, player):
    return await client.delete(f"/clubs/{player.club_id}/join-request", headers=player.headers)


async def approve_join_request(client, captain, player):
    path = f"/clubs/{captain.club_id}/join-requests/{player.id}/approve"
    return await client.post(path, headers=captain.headers)


async def approve_join_requests(client, captain, players):
    return await client.post(
        f"/clubs/{captain.club_id}/join-requests/approve",
        json={"playerIds": [str(player.id) for player in players]},
        headers=captain.headers,
    )


async def decline_join_request(client, captain, player):
    path = f"/clubs/{captain.club_id}/join-requests/{player.id}/decline"
    return await client.post(path, headers=captain.headers)


async def invite_player(client, captain, player):
    path = f"/clubs/{captain.club_id}/invites/{player.id}"
    return await client.put(path, headers=captain.headers)


async def withdraw_invite(client, captain, player):
    path = f"/clubs/{captain.club_id}/invites/{player.id}"
    return await client.delete(path, headers=captain.headers)


async def accept_invite(client, player):
    return await client.post(f"/clubs/{player.club_id}/invite/accept", headers=player.headers)


async def decline_invite(client, player):
    return await client.post(f"/clubs/{player.club_id}/invite/decline", headers=player.headers)


async def leave_club(client, member):
    return await client.delete(f"/clubs/{member.club_id}/membership", headers=member.headers)


async def remove_member(client, captain, member):
    path = f"/clubs/{captain.club_id}/members/{member.id}"
    return await client.delete(path, headers=captain.headers)


async def promote_member(client, captain, member):
    path = f"/clubs/{captain.club_id}/captains/{member.id}"
    return await client.put(path, headers=captain.headers)


async def demote_captain(client, captain, member):
    path = f"/clubs/{captain.club_id}/captains/{member.id}"
    return await client.delete(path, headers=captain.headers)


async def transfer_ownership(client, captain, member):
    return await client.put(
        f"/clubs/{captain.club_id}/owner",
        json={"playerId": str(member.id)},
        headers=captain.headers,
    )
