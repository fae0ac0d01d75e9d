from datetime import timedelta

import pytest

from tappa.clubs.models import MembershipStatus
from tappa.notifications.models import NotificationType
from tests.clubs.requests import archive_club
from tests.factories import create_block, create_member
from tests.matches.requests import get_match, post_match_action
from tests.matches.scenarios import play_match
from tests.notifications.queries import list_recipient_ids


async def test_cancelling_more_than_24_hours_ahead_is_free(client, clock, match, captain):
    clock.set_time(match.start_at - timedelta(hours=24, seconds=1))

    detail = (await post_match_action(client, match, captain, "cancel")).json()

    assert (detail["status"], detail["endReason"]) == ("cancelled", "early_cancellation")
    assert detail["trustScoreChanges"] == []


async def test_cancelling_exactly_24_hours_ahead_is_a_no_show(
    client, database, clock, match, captain, opponent
):
    await play_match(client, database, home=captain, away=opponent)
    clock.set_time(match.start_at - timedelta(hours=24))

    detail = (await post_match_action(client, match, captain, "cancel")).json()

    assert detail["endReason"] == "late_cancellation"
    # Attendance falls from 25 points to 12.5, and the score from 78.125 to 65.625.
    assert detail["trustScoreChanges"] == [
        {"clubId": str(captain.club_id), "trustScore": 66, "difference": -12}
    ]


async def test_score_stays_50_until_the_first_completed_match(client, clock, match, captain):
    clock.set_time(match.start_at - timedelta(hours=1))

    response = await post_match_action(client, match, captain, "cancel")

    assert response.json()["homeClub"]["trustScore"] == 50


async def test_cancelling_closes_at_the_start(client, clock, match, captain):
    clock.set_time(match.start_at)

    response = await post_match_action(client, match, captain, "cancel")

    assert response.status_code == 409


async def test_repeating_a_free_cancellation_keeps_it_free(client, clock, match, captain):
    await post_match_action(client, match, captain, "cancel")
    clock.set_time(match.start_at - timedelta(hours=1))

    response = await post_match_action(client, match, captain, "cancel")

    assert response.json()["endReason"] == "early_cancellation"


async def test_opponent_cannot_cancel_a_cancelled_match(client, match, captain, opponent):
    await post_match_action(client, match, captain, "cancel")

    response = await post_match_action(client, match, opponent, "cancel")

    assert response.status_code == 409


async def test_cancellation_reaches_both_squads_across_a_block(
    client, database, match, captain, member, opponent
):
    await create_block(database, blocker=opponent, blocked=captain)

    await post_match_action(client, match, captain, "cancel")

    recipient_ids = await list_recipient_ids(database, NotificationType.MATCH_CANCELLED)
    assert recipient_ids == sorted([member.id, opponent.id])


async def test_cancellation_does_not_reach_a_former_member(
    client, database, match, captain, opponent
):
    await create_member(database, club_id=captain.club_id, status=MembershipStatus.REMOVED)

    await post_match_action(client, match, captain, "cancel")

    assert await list_recipient_ids(database, NotificationType.MATCH_CANCELLED) == [opponent.id]


@pytest.mark.parametrize(
    ("offset", "expected_reason"), [(timedelta(seconds=-1), "club_archived"), (timedelta(), None)]
)
async def test_archiving_cancels_a_match_until_its_result_is_due(
    client, clock, match, captain, opponent, offset, expected_reason
):
    clock.set_time(match.result_due_at + offset)

    await archive_club(client, captain)

    assert (await get_match(client, match, opponent))["endReason"] == expected_reason
