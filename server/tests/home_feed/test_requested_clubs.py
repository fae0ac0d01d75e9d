from tappa.clubs.models import MembershipStatus
from tests.discovery.requests import KOTHRUD_AREA
from tests.factories import create_membership


async def test_only_the_users_own_pending_request_is_listed(client, database, captain, opponent):
    requested = MembershipStatus.REQUESTED
    await create_membership(
        database, club_id=opponent.club_id, user_id=captain.id, status=requested
    )
    await create_membership(
        database, club_id=captain.club_id, user_id=opponent.id, status=requested
    )

    response = await client.get("/home", params=KOTHRUD_AREA, headers=captain.headers)

    assert [club["name"] for club in response.json()["requestedClubs"]] == ["Baner Blasters"]
