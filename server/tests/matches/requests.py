"""Each request is made by `user` for the club `user.club_id`."""

from pydantic_core import to_jsonable_python


async def get_match(client, match, user):
    response = await client.get(f"/matches/{match.id}", headers=user.headers)
    return response.raise_for_status().json()


async def submit_result(client, match, user, **fields):
    """By default the home club wins, and only `user` attended."""
    defaults = {
        "winnerClubId": match.home_club_id,
        "homeRuns": 158,
        "homeWickets": 8,
        "awayRuns": 153,
        "awayWickets": 10,
        "opponentSportsmanship": 5,
        "attendedUserIds": [user.id],
    }
    return await client.put(
        f"/matches/{match.id}/submissions/{user.club_id}",
        json=to_jsonable_python(defaults | fields),
        headers=user.headers,
    )


async def post_match_action(client, match, user, action_path, **fields):
    return await _send_request(client, "POST", match, user, action_path, fields)


async def answer_availability(client, match, user, *, available=True):
    return await _send_request(client, "PUT", match, user, "availability", {"available": available})


async def mark_availability(client, match, user, *, player, available=True):
    path = f"availability/{player.id}"
    return await _send_request(client, "PUT", match, user, path, {"available": available})


async def set_phone_sharing(client, match, user, *, is_shared=True):
    return await _send_request(client, "PUT", match, user, "phone-sharing", {"isShared": is_shared})


async def propose_call_off(client, match, user):
    return await post_match_action(client, match, user, "proposals/call-off")


async def propose_reschedule(client, match, user, **fields):
    schedule = {
        "startAt": match.start_at,
        "venueName": match.venue_name,
        "venueLat": match.venue_lat,
        "venueLng": match.venue_lng,
    }
    return await post_match_action(client, match, user, "proposals/reschedule", **schedule | fields)


async def answer_proposal(client, match, user, proposal_id, answer):
    return await post_match_action(client, match, user, f"proposals/{proposal_id}/{answer}")


def get_squad_row(detail, player):
    rows = {row["player"]["id"]: row for row in detail["ownSide"]["squad"]}
    return rows[str(player.id)]


def get_proposal_id(response):
    return response.json()["ownSide"]["proposal"]["id"]


async def _send_request(client, method, match, user, action_path, fields):
    return await client.request(
        method,
        f"/matches/{match.id}/clubs/{user.club_id}/{action_path}",
        json=to_jsonable_python(fields),
        headers=user.headers,
    )
