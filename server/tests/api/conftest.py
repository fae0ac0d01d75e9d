from uuid import uuid4

import pytest
from pydantic_core import to_jsonable_python

from tappa.clubs.models import Club
from tappa.notifications.models import Notification, NotificationType
from tests.api.operations import OPERATIONS
from tests.challenges.factories import create_challenge
from tests.challenges.requests import TERMS
from tests.clock import START_TIME
from tests.images import create_image_file
from tests.localities import KOTHRUD
from tests.matches.factories import create_match
from tests.matches.scenarios import play_match
from tests.rows import get_row, insert_row


@pytest.fixture
async def path_parameters(client, database, captain, opponent, member):
    """The ids of existing rows around the club of `captain`."""
    await play_match(client, database, home=captain, away=opponent, teammates=[member])
    match = await create_match(database, home=captain, away=opponent)
    challenge = await create_challenge(database, captain=opponent)
    notification = Notification(
        user_id=captain.id,
        type=NotificationType.CLUB_INVITE_ACCEPTED,
        ref_id=captain.club_id,
        club_id=captain.club_id,
        actor_id=member.id,
        created_at=START_TIME,
    )
    await insert_row(database, notification)
    return {
        "challenge_id": challenge.id,
        "club_id": captain.club_id,
        "match_id": match.id,
        "notification_id": notification.id,
        "player_id": member.id,
        "proposal_id": uuid4(),
        "ruling_id": uuid4(),
        "target_id": member.id,
        "user_id": opponent.id,
    }


@pytest.fixture
async def call_operation(client, database, captain, opponent, member, path_parameters):
    """Sends a valid request. Each operation ignores the fields that belong to the others."""
    club = await get_row(database, Club, captain.club_id)
    query = {"lat": KOTHRUD.lat, "lng": KOTHRUD.lng, "code": club.invite_code}
    body = TERMS | {
        "available": True,
        "awayRuns": 90,
        "awayWickets": 10,
        "battingStyle": "right",
        "clubId": club.id,
        "displayName": "Om Patil",
        "fromClubId": club.id,
        "homeLat": KOTHRUD.lat,
        "homeLng": KOTHRUD.lng,
        "homeRuns": 100,
        "homeWickets": 5,
        "isPermanent": False,
        "isShared": True,
        "lat": KOTHRUD.lat,
        "lng": KOTHRUD.lng,
        "name": "Kothrud Kings",
        "opponentSportsmanship": 5,
        "playerId": member.id,
        "playerIds": [member.id],
        "reason": "spam",
        "role": "batter",
        "targetId": opponent.id,
        "targetType": "user",
        "winnerClubId": club.id,
    }

    async def send_request(operation_id, headers):
        method, path = OPERATIONS[operation_id]
        return await client.request(
            method,
            path.format(**path_parameters),
            params=query | ({"q": "Kothrud"} if operation_id == "search_places" else {}),
            json=to_jsonable_python(body),
            files={"file": create_image_file()} if operation_id.startswith("upload") else None,
            headers=headers,
        )

    return send_request
