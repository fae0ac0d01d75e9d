"""The attendance of a club that submitted nothing before a moderator adopted a result."""

from datetime import timedelta

import pytest

from tests.factories import create_player
from tests.matches.factories import create_match
from tests.matches.requests import answer_availability, get_match, submit_result
from tests.moderation.requests import rule_on_dispute


@pytest.fixture
async def adopted_match(client, database, clock, captain, member, opponent):
    """In the club of `captain`, only `member` was available."""
    moderator = await create_player(database, is_moderator=True)
    match = await create_match(database, home=captain, away=opponent)
    await answer_availability(client, match, member)
    await answer_availability(client, match, captain, available=False)
    clock.set_time(match.result_due_at)
    await submit_result(client, match, opponent, attendedUserIds=[])
    clock.advance_time(timedelta(hours=72))
    await rule_on_dispute(client, moderator, match, "adopt-result", clubId=opponent.club_id)
    return match


async def test_only_available_players_attended(client, adopted_match, member):
    detail = await get_match(client, adopted_match, member)

    assert [attendee["player"]["id"] for attendee in detail["attendees"]] == [str(member.id)]


@pytest.mark.usefixtures("adopted_match")
async def test_match_counts_in_the_stats_of_an_available_player(client, member):
    response = await client.get(f"/players/{member.id}", headers=member.headers)

    assert response.json()["stats"]["matchCount"] == 1
