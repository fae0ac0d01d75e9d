from tappa.challenges.models import ChallengeStatus
from tappa.notifications.models import NotificationType
from tappa.users.models import User
from tests.challenges.factories import create_challenge
from tests.clubs.requests import request_to_join
from tests.matches.factories import create_match
from tests.notifications.factories import create_notification, create_notification_history
from tests.notifications.requests import get_notification, get_notification_page, list_notifications
from tests.rows import update_row


def list_item_ids(*pages):
    return [item["id"] for page in pages for item in page["items"]]


async def test_list_holds_only_the_users_own_notifications(client, database, captain, player):
    notification = await create_notification(database, user=player)
    await create_notification(database, user=captain)

    page = await get_notification_page(client, player)

    assert list_item_ids(page) == [str(notification.id)]


async def test_arrival_between_two_pages_loses_and_repeats_nothing(client, database, player):
    history = await create_notification_history(database, user=player, notification_count=4)
    first_page = await get_notification_page(client, player, limit=2)
    await create_notification(database, user=player)

    second_page = await get_notification_page(client, player, cursor=first_page["nextCursor"])

    assert list_item_ids(first_page, second_page) == [str(row.id) for row in history]


async def test_notifications_of_one_instant_are_split_between_pages(client, database, player):
    first = await create_notification(database, user=player)
    second = await create_notification(database, user=player)
    first_page = await get_notification_page(client, player, limit=1)

    second_page = await get_notification_page(client, player, cursor=first_page["nextCursor"])

    assert sorted(list_item_ids(first_page, second_page)) == sorted([str(first.id), str(second.id)])


async def test_malformed_cursor_is_refused(client, player):
    body = await get_notification_page(client, player, cursor="malformed")

    assert body["code"] == "invalid_input"


async def test_join_request_names_the_player_and_the_club(client, captain, player):
    await request_to_join(client, captain.club_id, player)

    [item] = await list_notifications(client, captain)

    assert (item["player"]["displayName"], item["club"]["name"]) == ("Arjun Kale", "Riverside XI")


async def test_renamed_player_appears_under_the_new_name(client, database, captain, player):
    await request_to_join(client, captain.club_id, player)
    await update_row(database, User, player.id, display_name="Arjun K.")

    [item] = await list_notifications(client, captain)

    assert item["player"]["displayName"] == "Arjun K."


async def test_counter_holds_its_own_and_the_previous_terms(client, database, captain, opponent):
    parent = await create_challenge(
        database, captain=captain, overs=20, status=ChallengeStatus.COUNTERED
    )
    counter = await create_challenge(
        database, captain=opponent, overs=15, parent_challenge_id=parent.id
    )
    await create_notification(
        database,
        user=captain,
        type=NotificationType.CHALLENGE_COUNTERED,
        ref_id=counter.id,
        club_id=opponent.club_id,
    )

    [item] = await list_notifications(client, captain)

    assert (item["terms"]["overs"], item["previousTerms"]["overs"]) == (15, 20)


async def test_match_notification_holds_the_terms(client, database, captain, opponent):
    match = await create_match(database, home=captain, away=opponent, venue_name="Law College")
    await create_notification(
        database, user=captain, type=NotificationType.MATCH_SCHEDULED, ref_id=match.id
    )

    items = await list_notifications(client, captain)

    assert items[0]["terms"]["venueName"] == "Law College"


async def test_notification_by_id_equals_its_list_item(client, database, player):
    notification = await create_notification(database, user=player)

    response = await get_notification(client, player, notification)

    assert [response.json()] == await list_notifications(client, player)


async def test_notification_id_of_another_user_returns_404(client, database, captain, player):
    notification = await create_notification(database, user=captain)

    response = await get_notification(client, player, notification)

    assert response.status_code == 404
