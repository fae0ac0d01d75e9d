from tests.challenges.factories import START_AT
from tests.localities import KARVE_NAGAR

# The terms of a challenge from create_challenge.
TERMS = {
    "startAt": START_AT.isoformat(),
    "overs": 20,
    "venueName": "Pandit Farms Ground",
    "venueLat": KARVE_NAGAR.lat,
    "venueLng": KARVE_NAGAR.lng,
    "entryFeeInr": 500,
}


async def post_challenge(client, captain, *, idempotency_key=None, **fields):
    body = TERMS | {"fromClubId": str(captain.club_id)} | fields
    headers = captain.build_headers(idempotency_key)
    return await client.post("/challenges", json=body, headers=headers)


async def get_challenge(client, challenge_id, viewer):
    return await client.get(f"/challenges/{challenge_id}", headers=viewer.headers)


async def counter_challenge(client, challenge_id, captain, *, idempotency_key=None, **fields):
    body = TERMS | {"clubId": str(captain.club_id), "overs": 15} | fields
    headers = captain.build_headers(idempotency_key)
    return await client.post(f"/challenges/{challenge_id}/counter", json=body, headers=headers)


async def create_counter(client, challenge_id, captain, **fields):
    """Counter successfully and return the id of the counter."""
    response = await counter_challenge(client, challenge_id, captain, **fields)
    return response.raise_for_status().json()["id"]


async def accept_challenge(client, challenge_id, captain, *, idempotency_key=None):
    body = {"clubId": str(captain.club_id)}
    headers = captain.build_headers(idempotency_key)
    return await client.post(f"/challenges/{challenge_id}/accept", json=body, headers=headers)


async def decline_challenge(client, challenge_id, captain):
    body = {"clubId": str(captain.club_id)}
    return await client.post(
        f"/challenges/{challenge_id}/decline", json=body, headers=captain.headers
    )


async def cancel_challenge(client, challenge_id, captain):
    return await client.post(f"/challenges/{challenge_id}/cancel", headers=captain.headers)


async def get_acting_club(client, challenge_id, captain):
    [acting_club] = (await get_challenge(client, challenge_id, captain)).json()["actingClubs"]
    return acting_club


async def list_user_challenges(client, user, **params):
    return (await client.get("/me/challenges", params=params, headers=user.headers)).json()
