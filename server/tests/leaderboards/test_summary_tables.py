from datetime import timedelta

import pytest

from tappa.jobs.scheduler import run_all_jobs
from tappa.leaderboards.models import PlayerScoreCount, PlayerScoreDelta
from tests.clock import START_TIME
from tests.leaderboards.comparison import get_reference_boards, get_served_boards
from tests.leaderboards.requests import list_ranks
from tests.matches.scenarios import play_match
from tests.rows import list_rows


async def test_boards_equal_the_reference_with_merged_and_pending_deltas(
    client, database, captains, player
):
    await run_all_jobs(database, START_TIME)
    await play_match(client, database, home=captains.baner, away=captains.bengaluru)

    served_boards = await get_served_boards(client, player)

    assert served_boards == await get_reference_boards(database, player, START_TIME)


@pytest.mark.parametrize("subject", ["club", "player"])
@pytest.mark.parametrize(
    ("elapsed", "expected_row_count"), [(timedelta(days=1, seconds=-1), 2), (timedelta(days=1), 0)]
)
async def test_rows_leave_the_period_30_days_after_the_start(
    client, database, captain, opponent, subject, elapsed, expected_row_count
):
    start_at = START_TIME - timedelta(days=29)
    await play_match(client, database, home=captain, away=opponent, start_at=start_at)

    await run_all_jobs(database, START_TIME + elapsed)

    ranks = await list_ranks(client, subject, captain, period="last_30_days")
    assert len(ranks) == expected_row_count


async def test_completion_writes_no_shared_histogram_row(client, database, captains):
    await run_all_jobs(database, START_TIME)
    previous_counts = await list_rows(database, PlayerScoreCount)

    await play_match(client, database, home=captains.baner, away=captains.kothrud)

    assert await list_rows(database, PlayerScoreCount) == previous_counts


@pytest.mark.usefixtures("captains")
async def test_merge_leaves_no_delta_and_no_empty_count(database):
    await run_all_jobs(database, START_TIME)

    counts = await list_rows(database, PlayerScoreCount)
    assert min(count.player_count for count in counts) == 1
    assert await list_rows(database, PlayerScoreDelta) == []


@pytest.mark.parametrize("path", ["/leaderboards/clubs", "/leaderboards/players"])
async def test_malformed_cursor_returns_422(client, player, path):
    response = await client.get(path, params={"cursor": "e30="}, headers=player.headers)

    assert response.status_code == 422
