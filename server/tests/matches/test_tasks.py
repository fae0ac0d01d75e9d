import pytest

from tappa.matches.tasks import MatchTaskKind, list_match_tasks
from tests.matches.requests import (
    post_match_action,
    propose_call_off,
    propose_reschedule,
    submit_result,
)
from tests.matches.scenarios import dispute_match


@pytest.fixture
async def list_task_kinds(database, clock):
    async def list_kinds(user):
        tasks = await database.run_read(
            lambda session: list_match_tasks(session, user_id=user.id, now=clock.get_time())
        )
        return [task.kind for task in tasks]

    return list_kinds


@pytest.mark.usefixtures("match")
async def test_upcoming_match_needs_no_answer(list_task_kinds, captain):
    assert await list_task_kinds(captain) == []


@pytest.mark.usefixtures("played_match")
async def test_due_result_is_a_task_for_captains(list_task_kinds, captain, member):
    assert await list_task_kinds(captain) == [MatchTaskKind.SUBMIT_RESULT]
    assert await list_task_kinds(member) == []


async def test_submission_passes_the_task_to_the_opponent(
    client, list_task_kinds, played_match, captain, opponent
):
    await submit_result(client, played_match, captain)

    assert await list_task_kinds(captain) == []
    assert await list_task_kinds(opponent) == [MatchTaskKind.CONFIRM_RESULT]


async def test_differing_results_need_a_review(
    client, database, list_task_kinds, captain, opponent
):
    await dispute_match(client, database, home=captain, away=opponent)

    assert await list_task_kinds(captain) == [MatchTaskKind.REVIEW_DISPUTE]


async def test_no_show_claim_waits_for_the_accused_club(
    client, list_task_kinds, played_match, captain, opponent
):
    await post_match_action(client, played_match, captain, "no-show/claim")

    assert await list_task_kinds(captain) == []
    assert await list_task_kinds(opponent) == [MatchTaskKind.ANSWER_NO_SHOW_CLAIM]


async def test_call_off_waits_for_the_opponent(client, list_task_kinds, match, captain, opponent):
    await propose_call_off(client, match, captain)

    assert await list_task_kinds(captain) == []
    assert await list_task_kinds(opponent) == [MatchTaskKind.ANSWER_CALL_OFF]


async def test_reschedule_waits_for_the_opponent(client, list_task_kinds, match, captain, opponent):
    await propose_reschedule(client, match, captain, venueName="NCL Ground")

    assert await list_task_kinds(opponent) == [MatchTaskKind.ANSWER_RESCHEDULE]
