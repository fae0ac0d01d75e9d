from datetime import datetime, timedelta

import pytest

from tests.clock import START_TIME
from tests.factories import create_member, create_membership
from tests.matches.factories import create_match
from tests.matches.requests import post_match_action
from tests.notifications.requests import list_reminders

START_AT = START_TIME + timedelta(days=4)


@pytest.fixture(autouse=True)
async def match(database, captain, opponent):
    return await create_match(database, home=captain, away=opponent, start_at=START_AT, overs=15)


async def list_offsets_from_start(client, user):
    return [
        (reminder["type"], datetime.fromisoformat(reminder["triggerAt"]) - START_AT)
        for reminder in await list_reminders(client, user)
    ]


async def test_member_is_reminded_26_and_2_hours_before(client, database, opponent):
    member = await create_member(database, club_id=opponent.club_id)

    assert await list_offsets_from_start(client, member) == [
        ("match_upcoming", timedelta(hours=-26)),
        ("match_starting", timedelta(hours=-2)),
    ]


async def test_captain_of_a_started_match_has_only_the_result_reminder(client, clock, captain):
    clock.set_time(START_AT + timedelta(minutes=10))

    assert await list_offsets_from_start(client, captain) == [
        ("match_result_due", timedelta(minutes=90))
    ]


async def test_result_reminder_outlasts_a_50_over_match(client, database, clock, captain, opponent):
    await create_match(database, home=captain, away=opponent, start_at=START_AT, overs=50)
    clock.set_time(START_AT + timedelta(minutes=299))

    assert await list_offsets_from_start(client, captain) == [
        ("match_result_due", timedelta(minutes=300))
    ]


async def test_reminder_names_both_clubs(client, captain):
    reminder, *_later_reminders = await list_reminders(client, captain)

    assert reminder["homeClubName"] == "Riverside XI"
    assert reminder["awayClubName"] == "Baner Blasters"


async def test_member_of_both_clubs_gets_each_reminder_once(client, database, opponent, member):
    await create_membership(database, club_id=opponent.club_id, user_id=member.id)

    assert len(await list_reminders(client, member)) == 2


async def test_outsider_has_no_reminders(client, player):
    assert await list_reminders(client, player) == []


async def test_cancelled_match_has_no_reminders(client, captain, opponent, match):
    await post_match_action(client, match, opponent, "cancel")

    assert await list_reminders(client, captain) == []
