import pytest

from tappa.challenges.models import Challenge
from tappa.matches.models import Match
from tappa.users.models import User, UserStatus
from tests.challenges.factories import create_challenge
from tests.clubs.queries import get_membership
from tests.clubs.requests import archive_club, get_club, update_club
from tests.factories import create_captain
from tests.matches.factories import create_match
from tests.matches.scenarios import play_match
from tests.notifications.queries import list_notification_types
from tests.rows import get_row, update_row


async def test_archived_club_leaves_the_owners_clubs(client, captain):
    await archive_club(client, captain)

    response = await client.get("/me", headers=captain.headers)
    assert response.json()["clubs"] == []


async def test_repeated_archiving_succeeds(client, captain):
    await archive_club(client, captain)

    response = await archive_club(client, captain)

    assert response.status_code == 204


@pytest.mark.usefixtures("member")
async def test_owner_who_is_not_alone_cannot_archive(client, captain):
    response = await archive_club(client, captain)

    assert response.status_code == 403


async def test_suspended_owner_can_archive(client, database, captain):
    await update_row(database, User, captain.id, status=UserStatus.SUSPENDED)

    response = await archive_club(client, captain)

    assert response.status_code == 204


async def test_archiving_ends_pending_invites(client, database, captain, invitee):
    await archive_club(client, captain)

    assert (await get_membership(database, invitee)).status == "removed"


async def test_archiving_keeps_the_members_of_other_clubs(client, database, captain, opponent):
    await archive_club(client, captain)

    assert (await get_membership(database, opponent)).status == "active"


async def test_archiving_closes_open_challenges(client, database, captain):
    challenge = await create_challenge(database, captain=captain)

    await archive_club(client, captain)

    assert (await get_row(database, Challenge, challenge.id)).status == "cancelled"


async def test_archiving_cancels_scheduled_matches_with_notice(client, database, captain, opponent):
    match = await create_match(database, home=captain, away=opponent)

    await archive_club(client, captain)

    assert (await get_row(database, Match, match.id)).status == "cancelled"
    assert await list_notification_types(database, opponent) == ["match_cancelled"]


async def test_archiving_keeps_the_matches_of_other_clubs(client, database, captain, opponent):
    match = await create_match(database, home=opponent, away=await create_captain(database))

    await archive_club(client, captain)

    assert (await get_row(database, Match, match.id)).status == "scheduled"


async def test_archived_club_keeps_its_history(client, database, captain, opponent):
    match = await play_match(client, database, home=captain, away=opponent)

    await archive_club(client, captain)

    club = (await get_club(client, captain.club_id, opponent)).json()
    assert (club["isArchived"], club["wins"]) == (True, 1)
    assert club["recentMatches"][0]["id"] == str(match.id)


async def test_archived_club_cannot_be_edited(client, captain):
    await archive_club(client, captain)

    response = await update_club(client, captain.club_id, captain)

    assert response.json()["code"] == "club_archived"
