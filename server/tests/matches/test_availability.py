from dataclasses import replace
from datetime import datetime, timedelta

import pytest

from tappa.notifications.models import Notification, NotificationType
from tests.clubs.requests import leave_club
from tests.factories import create_block, create_member, create_membership
from tests.matches.factories import create_match
from tests.matches.requests import (
    answer_availability,
    get_match,
    get_squad_row,
    mark_availability,
    post_match_action,
)
from tests.notifications.queries import list_recipient_ids
from tests.rows import list_rows


async def test_answer_fills_the_captains_list(client, match, captain, member):
    await answer_availability(client, match, member, available=False)

    detail = await get_match(client, match, captain)

    assert get_squad_row(detail, member)["available"] is False
    assert get_squad_row(detail, captain)["available"] is None


async def test_member_can_change_their_answer(client, match, member):
    await answer_availability(client, match, member, available=False)

    response = await answer_availability(client, match, member, available=True)

    assert response.json()["ownSide"]["available"] is True


async def test_answer_applies_to_one_match(client, database, match, captain, opponent):
    other_match = await create_match(database, home=captain, away=opponent)

    await answer_availability(client, match, captain)

    assert (await get_match(client, other_match, captain))["ownSide"]["available"] is None


async def test_captains_mark_replaces_the_answer(client, match, captain, member):
    await answer_availability(client, match, member, available=True)

    response = await mark_availability(client, match, captain, player=member, available=False)

    assert get_squad_row(response.json(), member)["available"] is False


async def test_member_cannot_change_the_captains_mark(client, match, captain, member):
    await mark_availability(client, match, captain, player=member, available=False)

    response = await answer_availability(client, match, member, available=True)

    assert response.status_code == 409


async def test_captain_can_answer_after_being_marked(client, match, captain):
    await mark_availability(client, match, captain, player=captain, available=False)

    response = await answer_availability(client, match, captain, available=True)

    assert response.json()["ownSide"]["available"] is True


async def test_member_cannot_mark_a_teammate(client, match, captain, member):
    response = await mark_availability(client, match, member, player=captain)

    assert response.status_code == 403


async def test_captain_cannot_mark_an_outsider(client, match, captain, player):
    response = await mark_availability(client, match, captain, player=player)

    assert response.json()["code"] == "player_not_in_squad"


async def test_captain_can_mark_a_blocked_member(client, database, match, captain, member):
    await create_block(database, blocker=member, blocked=captain)

    response = await mark_availability(client, match, captain, player=member)

    row = get_squad_row(response.json(), member)
    assert (row["player"]["visibility"], row["available"]) == ("anonymous", True)


async def test_answers_close_at_the_start(client, clock, match, member):
    clock.set_time(match.start_at)

    response = await answer_availability(client, match, member)

    assert response.status_code == 409


async def test_answers_close_with_a_cancellation(client, match, captain):
    await post_match_action(client, match, captain, "cancel")

    response = await answer_availability(client, match, captain)

    assert response.status_code == 409


async def test_marks_close_at_the_start(client, clock, match, captain):
    clock.set_time(match.start_at)

    response = await mark_availability(client, match, captain, player=captain)

    assert response.status_code == 409


async def test_player_is_available_for_one_side_only(client, database, match, member, opponent):
    await create_membership(database, club_id=opponent.club_id, user_id=member.id)
    await answer_availability(client, match, member)

    response = await mark_availability(client, match, opponent, player=member)

    assert response.json()["code"] == "player_not_in_squad"


async def test_captain_who_plays_for_the_other_side_is_not_asked(
    client, database, match, captain, opponent
):
    await create_membership(database, club_id=opponent.club_id, user_id=captain.id)

    await mark_availability(client, match, opponent, player=captain)

    assert "answer_availability" not in (await get_match(client, match, captain))["allowedActions"]


async def test_player_who_is_out_for_one_side_can_play_for_the_other(
    client, database, match, captain, member, opponent
):
    await create_membership(database, club_id=opponent.club_id, user_id=member.id)
    await mark_availability(client, match, captain, player=member, available=False)

    response = await answer_availability(client, match, replace(member, club_id=opponent.club_id))

    own_side = response.json()["ownSide"]
    assert (own_side["clubId"], own_side["available"]) == (str(opponent.club_id), True)


async def test_player_who_left_one_side_can_play_for_the_other(
    client, database, match, member, opponent
):
    await create_membership(database, club_id=opponent.club_id, user_id=member.id)
    await answer_availability(client, match, member)
    await leave_club(client, member)

    response = await answer_availability(client, match, replace(member, club_id=opponent.club_id))

    assert response.json()["ownSide"]["available"] is True


async def test_reminder_reaches_only_members_who_have_not_answered(
    client, database, match, captain, member
):
    absent_member = await create_member(database, club_id=captain.club_id)
    await answer_availability(client, match, absent_member, available=False)

    await post_match_action(client, match, captain, "remind")

    reminder_type = NotificationType.MATCH_AVAILABILITY_REQUESTED
    assert await list_recipient_ids(database, reminder_type) == [member.id]


async def test_reminder_response_says_when_the_next_is_allowed(client, clock, match, captain):
    response = await post_match_action(client, match, captain, "remind")

    next_reminder_at = datetime.fromisoformat(response.json()["ownSide"]["nextReminderAt"])
    assert next_reminder_at == clock.get_time() + timedelta(days=1)


@pytest.mark.parametrize(
    ("elapsed", "expected_count"), [(timedelta(days=1, seconds=-1), 0), (timedelta(days=1), 1)]
)
async def test_second_reminder_is_sent_only_after_a_day(
    client, database, clock, match, captain, member, elapsed, expected_count
):
    await post_match_action(client, match, captain, "remind")
    clock.advance_time(elapsed)

    await post_match_action(client, match, captain, "remind")

    is_new = Notification.created_at == clock.get_time()
    reminders = await list_rows(database, Notification, Notification.user_id == member.id, is_new)
    assert len(reminders) == expected_count


async def test_reminders_close_at_the_start(client, clock, match, captain):
    clock.set_time(match.start_at)

    response = await post_match_action(client, match, captain, "remind")

    assert response.status_code == 409
