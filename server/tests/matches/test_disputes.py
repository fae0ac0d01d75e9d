from datetime import timedelta
from uuid import uuid4

import pytest

from tappa.core.errors import InvalidInputError
from tappa.core.pagination import PageQuery
from tappa.matches import disputes
from tappa.matches.errors import MatchActionUnavailableError
from tappa.matches.results import ResultField
from tests.clock import START_TIME
from tests.matches.requests import get_match, submit_result
from tests.matches.scenarios import dispute_match


@pytest.fixture
async def disputed_match(client, database, captain, opponent):
    return await dispute_match(client, database, home=captain, away=opponent)


async def apply_ruling(database, match, resolve_dispute, **arguments):
    async def load_and_resolve(session):
        state = await disputes.get_disputed_match(session, match.id, START_TIME)
        await resolve_dispute(session, state, now=START_TIME, **arguments)

    await database.run_write(load_and_resolve)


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


async def test_list_holds_both_submissions(database, disputed_match, captain, opponent):
    [dispute] = (await list_disputes(database)).items

    winner_ids = [submission.winner_club_id for submission in dispute.submissions]
    assert winner_ids == [captain.club_id, opponent.club_id]
    assert dispute.differing_fields == [ResultField.WINNER_CLUB_ID]
    assert dispute.abandons_at == START_TIME + timedelta(days=7)


async def test_list_pages_oldest_first(client, database, clock, disputed_match, captain, opponent):
    clock.advance_time(timedelta(hours=1))
    later_match = await dispute_match(client, database, home=captain, away=opponent)

    first_page = await list_disputes(database, limit=1)
    second_page = await list_disputes(database, cursor=first_page.next_cursor)

    assert [dispute.match.id for dispute in first_page.items] == [disputed_match.id]
    assert [dispute.match.id for dispute in second_page.items] == [later_match.id]


async def test_adopted_result_completes_the_match(client, database, disputed_match, opponent):
    await apply_ruling(database, disputed_match, disputes.adopt_result, club_id=opponent.club_id)

    detail = await get_match(client, disputed_match, opponent)
    assert (detail["status"], detail["endReason"]) == ("completed", "result_adopted")
    assert detail["result"]["winnerClubId"] == str(opponent.club_id)


async def test_recorded_no_show_cancels_the_match(client, database, disputed_match, opponent):
    await apply_ruling(database, disputed_match, disputes.record_no_show, club_id=opponent.club_id)

    detail = await get_match(client, disputed_match, opponent)
    assert (detail["status"], detail["endReason"]) == ("cancelled", "no_show")
    assert detail["cancelledByClubId"] == str(opponent.club_id)


async def test_abandoned_dispute_changes_no_score(client, database, disputed_match, captain):
    await apply_ruling(database, disputed_match, disputes.abandon_dispute)

    detail = await get_match(client, disputed_match, captain)
    assert (detail["status"], detail["trustScoreChanges"]) == ("abandoned", [])


@pytest.mark.parametrize("resolve_dispute", [disputes.adopt_result, disputes.record_no_show])
async def test_ruling_for_an_unrelated_club_is_refused(database, disputed_match, resolve_dispute):
    with pytest.raises(InvalidInputError):
        await apply_ruling(database, disputed_match, resolve_dispute, club_id=uuid4())


async def test_ruling_on_an_undisputed_match_is_refused(database, match):
    with pytest.raises(MatchActionUnavailableError):
        await apply_ruling(database, match, disputes.abandon_dispute)
