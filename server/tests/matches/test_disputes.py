from datetime import timedelta

import pytest

from tappa.core.pagination import PageQuery
from tappa.matches import disputes
from tappa.matches.results import ResultField
from tests.clock import START_TIME
from tests.matches.requests import submit_result
from tests.matches.scenarios import dispute_match


@pytest.fixture
async def disputed_match(client, database, captain, opponent):
    return await dispute_match(client, database, home=captain, away=opponent)


async def list_disputes(database, **query):
    return await database.run_read(
        lambda session: disputes.list_disputes(session, PageQuery(**query))
    )


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"winnerClubId": None}, "winner_club_id"),
        ({"homeRuns": 1}, "home_runs"),
        ({"homeWickets": 1}, "home_wickets"),
        ({"awayRuns": 1}, "away_runs"),
        ({"awayWickets": 1}, "away_wickets"),
    ],
)
async def test_any_difference_opens_a_dispute(
    client, played_match, captain, opponent, fields, expected_field
):
    await submit_result(client, played_match, captain)

    detail = (await submit_result(client, played_match, opponent, **fields)).json()

    assert (detail["status"], detail["disputeReason"]) == ("disputed", "results_differ")
    assert detail["ownSide"]["differingFields"] == [expected_field]


async def test_agreement_clears_a_dispute(client, database, disputed_match, captain, opponent):
    response = await submit_result(client, disputed_match, opponent, winnerClubId=captain.club_id)

    assert response.json()["status"] == "completed"
    assert await database.run_read(disputes.count_disputes) == 0


@pytest.mark.usefixtures("disputed_match")
async def test_list_holds_both_submissions(database, captain, opponent):
    [dispute] = (await list_disputes(database)).items

    winner_ids = [submission.winner_club_id for submission in dispute.submissions]
    assert winner_ids == [captain.club_id, opponent.club_id]
    assert dispute.differing_fields == [ResultField.WINNER_CLUB_ID]
    assert dispute.abandons_at == START_TIME + timedelta(days=7)


@pytest.mark.usefixtures("played_match")
async def test_undisputed_match_is_not_counted(database):
    assert await database.run_read(disputes.count_disputes) == 0


async def test_list_omits_a_dispute_that_has_ended(
    client, database, disputed_match, captain, opponent
):
    await submit_result(client, disputed_match, opponent, winnerClubId=captain.club_id)

    assert (await list_disputes(database)).items == []


async def test_list_pages_oldest_first(client, database, clock, disputed_match, captain, opponent):
    clock.advance_time(timedelta(hours=1))
    later_match = await dispute_match(client, database, home=captain, away=opponent)

    first_page = await list_disputes(database, limit=1)
    second_page = await list_disputes(database, cursor=first_page.next_cursor)

    assert [dispute.match.id for dispute in first_page.items] == [disputed_match.id]
    assert [dispute.match.id for dispute in second_page.items] == [later_match.id]
