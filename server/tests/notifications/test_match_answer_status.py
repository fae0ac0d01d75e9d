import pytest

from tappa.jobs.scheduler import run_all_jobs
from tests.matches.factories import create_match
from tests.matches.requests import post_match_action, submit_result
from tests.notifications.requests import list_notifications


@pytest.fixture
async def played_match(database, clock, captain, opponent):
    match = await create_match(database, home=captain, away=opponent)
    clock.set_time(match.result_due_at)
    await run_all_jobs(database, match.result_due_at)
    return match


async def get_statuses_by_type(client, user):
    return {item["type"]: item["answerStatus"] for item in await list_notifications(client, user)}


@pytest.mark.usefixtures("played_match")
async def test_due_result_is_pending(client, captain):
    assert await get_statuses_by_type(client, captain) == {"match_result_due": "pending"}


async def test_submission_closes_the_task_of_its_club_only(client, played_match, captain, opponent):
    await submit_result(client, played_match, captain)

    assert await get_statuses_by_type(client, captain) == {"match_result_due": "closed"}
    assert await get_statuses_by_type(client, opponent) == {
        "match_result_due": "pending",
        "match_result_submitted": "pending",
    }


async def test_confirmation_closes_the_submitted_result(client, played_match, captain, opponent):
    await submit_result(client, played_match, captain)

    await submit_result(client, played_match, opponent)

    assert (await get_statuses_by_type(client, opponent))["match_result_submitted"] == "closed"


async def test_no_show_claim_replaces_the_due_result(client, played_match, captain, opponent):
    await post_match_action(client, played_match, captain, "no-show/claim")

    assert await get_statuses_by_type(client, opponent) == {
        "match_result_due": "closed",
        "match_no_show_claimed": "pending",
    }
