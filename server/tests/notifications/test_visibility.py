import pytest

from tappa.challenges.models import Challenge
from tappa.clubs.models import Club
from tappa.notifications.models import NotificationType
from tappa.users.models import User, ViolationReason
from tests.account.requests import delete_account
from tests.challenges.factories import create_challenge
from tests.clubs.requests import invite_player, request_to_join
from tests.factories import create_block
from tests.matches.factories import create_match
from tests.notifications.factories import create_notification
from tests.notifications.requests import get_notification, get_unread_count, list_notifications
from tests.rows import update_row


@pytest.fixture
async def received_challenge(database, captain, opponent):
    challenge = await create_challenge(database, captain=opponent, to_club_id=captain.club_id)
    await create_notification(
        database,
        user=captain,
        type=NotificationType.CHALLENGE_RECEIVED,
        ref_id=challenge.id,
        club_id=opponent.club_id,
        actor_id=opponent.id,
    )
    return challenge


async def test_block_removes_the_players_join_request(client, database, captain, player):
    await request_to_join(client, captain.club_id, player)

    await create_block(database, blocker=player, blocked=captain)

    assert await list_notifications(client, captain) == []


async def test_unread_count_excludes_a_blocked_player(client, database, captain, player):
    await request_to_join(client, captain.club_id, player)

    await create_block(database, blocker=captain, blocked=player)

    assert await get_unread_count(client, captain) == 0


async def test_hiding_a_player_removes_the_join_request(client, database, captain, player):
    await request_to_join(client, captain.club_id, player)

    await update_row(database, User, player.id, hidden_reason=ViolationReason.SPAM)

    assert await list_notifications(client, captain) == []


async def test_deleting_a_player_removes_the_join_request(client, captain, player):
    await request_to_join(client, captain.club_id, player)

    await delete_account(client, player)

    assert await list_notifications(client, captain) == []


async def test_hiding_a_club_removes_its_invite(client, database, captain, player):
    await invite_player(client, captain, player)

    await update_row(database, Club, captain.club_id, hidden_reason=ViolationReason.SPAM)

    assert await list_notifications(client, player) == []


async def test_hidden_club_keeps_the_notifications_of_its_owner(client, database, captain, player):
    await request_to_join(client, captain.club_id, player)

    await update_row(database, Club, captain.club_id, hidden_reason=ViolationReason.SPAM)

    assert len(await list_notifications(client, captain)) == 1


@pytest.mark.usefixtures("received_challenge")
async def test_challenge_notification_does_not_name_the_captain(client, captain):
    [item] = await list_notifications(client, captain)

    assert item["player"] is None


@pytest.mark.usefixtures("received_challenge")
async def test_blocking_a_captain_removes_the_challenge(client, database, captain, opponent):
    await create_block(database, blocker=captain, blocked=opponent)

    assert await list_notifications(client, captain) == []


async def test_hiding_a_challenge_removes_it(client, database, captain, received_challenge):
    await update_row(database, Challenge, received_challenge.id, hidden_reason=ViolationReason.SPAM)

    assert await list_notifications(client, captain) == []


async def test_match_notification_stays_visible_after_a_block(client, database, captain, opponent):
    match = await create_match(database, home=captain, away=opponent)
    notification = await create_notification(
        database,
        user=captain,
        type=NotificationType.MATCH_CANCELLED,
        ref_id=match.id,
        club_id=opponent.club_id,
    )

    await create_block(database, blocker=captain, blocked=opponent)

    response = await get_notification(client, captain, notification)
    assert response.json()["club"]["name"] == "Baner Blasters"
