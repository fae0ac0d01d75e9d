from datetime import timedelta

from tests.clubs.requests import (
    approve_join_request,
    decline_join_request,
    demote_captain,
    invite_player,
    request_to_join,
    withdraw_invite,
)
from tests.notifications.requests import list_notifications


async def list_answer_statuses(client, user):
    items = await list_notifications(client, user)
    return [item["answerStatus"] for item in items if item["answerStatus"]]


async def test_new_invite_is_pending(client, captain, player):
    await invite_player(client, captain, player)

    assert await list_answer_statuses(client, player) == ["pending"]


async def test_withdrawn_invite_is_closed(client, captain, player):
    await invite_player(client, captain, player)

    await withdraw_invite(client, captain, player)

    assert await list_answer_statuses(client, player) == ["closed"]


async def test_invites_to_two_players_have_their_own_statuses(client, captain, opponent, player):
    await invite_player(client, captain, player)
    await invite_player(client, captain, opponent)

    await withdraw_invite(client, captain, player)

    assert await list_answer_statuses(client, player) == ["closed"]
    assert await list_answer_statuses(client, opponent) == ["pending"]


async def test_invites_from_two_clubs_have_their_own_statuses(client, captain, opponent, player):
    await invite_player(client, captain, player)
    await invite_player(client, opponent, player)

    await withdraw_invite(client, captain, player)

    assert sorted(await list_answer_statuses(client, player)) == ["closed", "pending"]


async def test_invite_after_a_withdrawal_reopens_the_same_notification(
    client, clock, captain, player
):
    await invite_player(client, captain, player)
    await withdraw_invite(client, captain, player)
    clock.advance_time(timedelta(hours=1))

    await invite_player(client, captain, player)

    assert await list_answer_statuses(client, player) == ["pending"]


async def test_invite_after_a_declined_request_has_its_own_notification(client, captain, player):
    await request_to_join(client, captain.club_id, player)
    await decline_join_request(client, captain, player)

    await invite_player(client, captain, player)

    assert await list_answer_statuses(client, player) == ["pending"]


async def test_new_join_request_is_pending(client, captain, player):
    await request_to_join(client, captain.club_id, player)

    assert await list_answer_statuses(client, captain) == ["pending"]


async def test_request_approved_by_another_captain_is_accepted(client, captain, player, co_captain):
    await request_to_join(client, captain.club_id, player)

    await approve_join_request(client, co_captain, player)

    assert await list_answer_statuses(client, captain) == ["accepted"]


async def test_request_is_closed_for_a_demoted_captain(client, captain, player, co_captain):
    await request_to_join(client, captain.club_id, player)

    await demote_captain(client, captain, co_captain)

    assert await list_answer_statuses(client, co_captain) == ["closed"]


async def test_repeated_request_replaces_the_declined_one(client, clock, captain, player):
    await request_to_join(client, captain.club_id, player)
    await decline_join_request(client, captain, player)
    clock.advance_time(timedelta(days=30))

    await request_to_join(client, captain.club_id, player)

    assert await list_answer_statuses(client, captain) == ["pending"]


async def test_request_does_not_reopen_a_withdrawn_invite(client, captain, player):
    await invite_player(client, captain, player)
    await withdraw_invite(client, captain, player)

    await request_to_join(client, captain.club_id, player)

    assert await list_answer_statuses(client, player) == ["closed"]
