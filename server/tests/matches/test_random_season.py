from datetime import timedelta
from random import Random

import pytest

from tappa.clubs.models import Club
from tappa.matches.filters import IS_COMPLETED, IS_NOT_FINAL
from tappa.matches.models import Match, MatchSubmission
from tappa.trust_score.formula import TrustInputs, calculate_trust_score
from tests.leaderboards.comparison import get_reference_boards, get_served_boards
from tests.matches.simulation import Season, create_league
from tests.rows import list_rows

ROUND_COUNT = 16
# Longer than the slowest path to a final status, and shorter than the 30-day period.
FINAL_CLOCK_STEP = timedelta(days=20)


def recompute_standing(club_id, matches, submissions, now):
    played = {
        match.id: match
        for match in matches
        if match.status == "completed" and club_id in match.club_ids
    }
    winner_ids = [match.winner_club_id for match in played.values()]
    inputs = TrustInputs(
        match_count=len(played),
        recent_match_count=sum(
            now - match.start_at < timedelta(days=90) for match in played.values()
        ),
        win_count=winner_ids.count(club_id),
        draw_count=winner_ids.count(None),
        no_show_count=sum(
            match.end_reason in ("late_cancellation", "no_show")
            for match in matches
            if match.cancelled_by_club_id == club_id
        ),
        ratings=tuple(
            submission.opponent_sportsmanship
            for submission in submissions
            if submission.match_id in played and submission.club_id != club_id
        ),
    )
    loss_count = inputs.match_count - inputs.win_count - inputs.draw_count
    trust_score = calculate_trust_score(inputs) if played else 50
    return trust_score, inputs.win_count, loss_count, inputs.draw_count


async def recompute_standings(database, now):
    matches = await list_rows(database, Match)
    submissions = await list_rows(database, MatchSubmission)
    clubs = await list_rows(database, Club)
    return {club.id: recompute_standing(club.id, matches, submissions, now) for club in clubs}


async def get_stored_standings(database):
    clubs = await list_rows(database, Club)
    return {club.id: (club.trust_score, club.wins, club.losses, club.draws) for club in clubs}


@pytest.mark.parametrize("seed", [1, 2])
async def test_season_ends_with_final_matches_and_exact_standings(client, database, clock, seed):
    captains = await create_league(database)
    season = Season(client, database, clock, captains, Random(seed))

    await season.play_rounds(ROUND_COUNT)
    await season.advance_clock(FINAL_CLOCK_STEP)

    now, viewer = clock.get_time(), captains[0]
    assert await list_rows(database, Match, IS_COMPLETED) != []
    assert await list_rows(database, Match, IS_NOT_FINAL) == []
    assert await get_stored_standings(database) == await recompute_standings(database, now)
    expected_boards = await get_reference_boards(database, viewer, now)
    assert await get_served_boards(client, viewer) == expected_boards
