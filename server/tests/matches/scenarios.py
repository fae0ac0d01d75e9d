"""Matches that reach a later status through the API. They start before the test clock's time."""

from datetime import timedelta

from tappa.matches.statuses import MatchStatus
from tests.clock import START_TIME
from tests.matches.factories import build_challenge_and_match, create_match
from tests.matches.requests import submit_result
from tests.rows import insert_row

YESTERDAY = START_TIME - timedelta(days=1)
NEXT_YEAR = START_TIME + timedelta(days=365)


async def play_match(
    client, database, *, home, away, start_at=YESTERDAY, teammates=(), **result_fields
):
    """A completed match, won by `home` by default. The captains and `teammates` attended."""
    challenge, match = build_challenge_and_match(home=home, away=away, start_at=start_at)
    match.status = MatchStatus.AWAITING_RESULT
    # The real deadline would abandon a match that started over a week ago.
    match.next_transition_at = NEXT_YEAR
    await insert_row(database, challenge, match)
    for captain in (home, away):
        attendee_ids = [
            player.id for player in (captain, *teammates) if player.club_id == captain.club_id
        ]
        response = await submit_result(
            client, match, captain, attendedUserIds=attendee_ids, **result_fields
        )
        response.raise_for_status()
    return match


async def dispute_match(client, database, *, home, away):
    """A match for which each captain has submitted a win."""
    match = await create_match(database, home=home, away=away, start_at=YESTERDAY)
    for captain in (home, away):
        response = await submit_result(client, match, captain, winnerClubId=captain.club_id)
        response.raise_for_status()
    return match
