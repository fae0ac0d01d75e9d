from tappa.notifications.models import Notification
from tests.challenges.requests import (
    cancel_challenge,
    create_counter,
    decline_challenge,
    post_challenge,
)
from tests.factories import create_member
from tests.rows import list_rows


async def list_notifications(database):
    """Return the recipient, the type and the named club of each notification."""
    rows = await list_rows(database, Notification)
    return [(row.user_id, row.type, row.club_id) for row in rows]


async def test_directed_challenge_notifies_only_opposing_captains(
    client, database, captain, opponent
):
    await create_member(database, club_id=opponent.club_id)

    await post_challenge(client, captain, toClubId=str(opponent.club_id))

    expected = (opponent.id, "challenge_received", captain.club_id)
    assert await list_notifications(database) == [expected]


async def test_counter_notification_refers_to_the_counter(
    client, database, captain, opponent, open_challenge
):
    counter_id = await create_counter(client, open_challenge.id, opponent)

    [notification] = await list_rows(database, Notification, Notification.user_id == captain.id)
    assert (notification.type, str(notification.ref_id)) == ("challenge_countered", counter_id)


async def test_decline_notifies_the_sender(client, database, captain, opponent, directed_challenge):
    await decline_challenge(client, directed_challenge.id, opponent)

    expected = (captain.id, "challenge_declined", opponent.club_id)
    assert await list_notifications(database) == [expected]


async def test_declining_open_challenge_notifies_nobody(client, database, opponent, open_challenge):
    response = await decline_challenge(client, open_challenge.id, opponent)

    assert response.status_code == 200
    assert await list_notifications(database) == []


async def test_cancelling_notifies_the_opponent(
    client, database, captain, opponent, directed_challenge
):
    await cancel_challenge(client, directed_challenge.id, captain)

    expected = (opponent.id, "challenge_cancelled", captain.club_id)
    assert await list_notifications(database) == [expected]


async def test_repost_notifies_the_home_club(client, database, captain, opponent, open_challenge):
    counter_id = await create_counter(client, open_challenge.id, opponent)

    await cancel_challenge(client, counter_id, opponent)

    assert (captain.id, "challenge_reposted", captain.club_id) in await list_notifications(database)
