import asyncio
from datetime import timedelta

import pytest

from tappa.clubs.models import Club, MatchOutcome
from tappa.jobs.matches import refresh_expired_standings
from tappa.matches.club_records import get_trust_breakdown
from tests.clock import START_TIME
from tests.factories import create_captain
from tests.matches.requests import get_match, post_match_action, submit_result
from tests.matches.scenarios import YESTERDAY, play_match
from tests.rows import get_row


async def win_matches(client, database, *, winner, loser, match_count):
    for _ in range(match_count):
        await play_match(client, database, home=winner, away=loser)


async def get_breakdown(database, club_id):
    return await database.run_read(
        lambda session: get_trust_breakdown(session, club_id, START_TIME)
    )


async def test_each_score_uses_the_rating_from_the_opponent(
    client, played_match, captain, opponent
):
    await submit_result(client, played_match, captain, opponentSportsmanship=1)

    detail = (await submit_result(client, played_match, opponent, opponentSportsmanship=4)).json()

    # 3.125 + 25 + 22.5 + 20, and 3.125 + 25 + 0 + 0.
    assert (detail["homeClub"]["trustScore"], detail["awayClub"]["trustScore"]) == (71, 28)


async def test_draw_earns_half_the_performance_points(client, database, captain, opponent):
    await play_match(client, database, home=captain, away=opponent, winnerClubId=None)

    assert (await get_breakdown(database, captain.club_id)).performance.points == 10


async def test_match_keeps_its_score_change_after_later_matches(
    client, database, captain, opponent
):
    first_match = await play_match(client, database, home=captain, away=opponent)
    await play_match(client, database, home=opponent, away=captain)

    changes = (await get_match(client, first_match, captain))["trustScoreChanges"]

    assert {"clubId": str(captain.club_id), "trustScore": 78, "difference": 28} in changes
    assert {"clubId": str(opponent.club_id), "trustScore": 58, "difference": 8} in changes


async def test_no_show_counts_only_against_the_absent_club(
    client, database, clock, match, captain, opponent
):
    await play_match(client, database, home=captain, away=opponent)
    clock.set_time(match.start_at - timedelta(hours=1))

    await post_match_action(client, match, opponent, "cancel")

    assert (await get_breakdown(database, opponent.club_id)).no_show_count == 1
    assert (await get_breakdown(database, captain.club_id)).no_show_count == 0


async def test_free_cancellation_is_not_counted_as_a_no_show(
    client, database, match, captain, opponent
):
    await play_match(client, database, home=captain, away=opponent)

    (await post_match_action(client, match, captain, "cancel")).raise_for_status()

    assert (await get_breakdown(database, captain.club_id)).no_show_count == 0


async def test_recent_form_holds_the_five_newest_outcomes(client, database, captain, opponent):
    latest_start = YESTERDAY + timedelta(hours=1)
    await play_match(client, database, home=opponent, away=captain, start_at=latest_start)

    await win_matches(client, database, winner=captain, loser=opponent, match_count=5)

    club = await get_row(database, Club, captain.club_id)
    assert club.recent_form == [MatchOutcome.LOSS] + [MatchOutcome.WIN] * 4


@pytest.mark.parametrize(
    ("match_age", "expected_score"),
    [(timedelta(days=90, seconds=-1), 78), (timedelta(days=90), 75)],
)
async def test_job_removes_participation_after_90_days(
    client, database, run_jobs_at, captain, opponent, match_age, expected_score
):
    match = await play_match(client, database, home=captain, away=opponent)
    await run_jobs_at(match.start_at + timedelta(days=31))

    await run_jobs_at(match.start_at + match_age)

    assert (await get_row(database, Club, captain.club_id)).trust_score == expected_score


async def test_two_workers_can_remove_the_last_participation_together(
    client, database, captain, opponent
):
    match = await play_match(client, database, home=captain, away=opponent)
    now = match.start_at + timedelta(days=90)

    await asyncio.gather(
        refresh_expired_standings(database, now), refresh_expired_standings(database, now)
    )

    assert (await get_row(database, Club, captain.club_id)).trust_score == 75


async def test_breakdown_holds_the_four_parts(client, database, captain, opponent):
    await play_match(client, database, home=captain, away=opponent, opponentSportsmanship=5)
    await play_match(client, database, home=opponent, away=captain, opponentSportsmanship=3)

    breakdown = await get_breakdown(database, captain.club_id)

    # The exact running totals are 6.25, 31.25, 53.75 and 63.75.
    assert (breakdown.participation.points, breakdown.participation.max_points) == (6, 25)
    assert (breakdown.attendance.points, breakdown.attendance.max_points) == (25, 25)
    assert (breakdown.sportsmanship.points, breakdown.sportsmanship.max_points) == (23, 30)
    assert (breakdown.performance.points, breakdown.performance.max_points) == (10, 20)


async def test_breakdown_counts_different_opponents(client, database, captain, opponent):
    await win_matches(client, database, winner=captain, loser=opponent, match_count=2)
    await play_match(client, database, home=await create_captain(database), away=captain)

    breakdown = await get_breakdown(database, captain.club_id)

    assert breakdown.opponent_count == 2


async def test_club_without_a_completed_match_has_no_breakdown(database, captain):
    assert await get_breakdown(database, captain.club_id) is None
