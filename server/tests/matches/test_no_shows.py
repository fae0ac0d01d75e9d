from datetime import timedelta

import pytest

from tappa.notifications.models import NotificationType
from tests.matches.requests import get_match, post_match_action, submit_result
from tests.matches.scenarios import play_match
from tests.notifications.queries import list_recipient_ids


@pytest.fixture
async def claimed_match(client, clock, match, captain):
    """`match`, 30 minutes after its start, with a no-show claim by the home side."""
    clock.set_time(match.start_at + timedelta(minutes=30))
    (await post_match_action(client, match, captain, "no-show/claim")).raise_for_status()
    return match


async def test_claim_within_30_minutes_of_the_start_returns_409(client, clock, match, captain):
    clock.set_time(match.start_at + timedelta(minutes=30, seconds=-1))

    response = await post_match_action(client, match, captain, "no-show/claim")

    assert response.status_code == 409


async def test_club_that_submitted_a_result_cannot_claim(client, played_match, captain):
    await submit_result(client, played_match, captain)

    response = await post_match_action(client, played_match, captain, "no-show/claim")

    assert response.status_code == 409


async def test_repeated_claim_notifies_once(client, database, claimed_match, captain, opponent):
    response = await post_match_action(client, claimed_match, captain, "no-show/claim")

    recipient_ids = await list_recipient_ids(database, NotificationType.MATCH_NO_SHOW_CLAIMED)
    assert (response.status_code, recipient_ids) == (200, [opponent.id])


async def test_pending_claim_stops_the_request_for_a_result(database, run_jobs_at, claimed_match):
    await run_jobs_at(claimed_match.result_due_at)

    assert await list_recipient_ids(database, NotificationType.MATCH_RESULT_DUE) == []


async def test_admission_penalizes_the_absent_club(
    client, database, claimed_match, captain, opponent
):
    await play_match(client, database, home=opponent, away=captain)

    detail = (await post_match_action(client, claimed_match, opponent, "no-show/admit")).json()

    assert (detail["status"], detail["endReason"]) == ("cancelled", "no_show")
    assert detail["trustScoreChanges"] == [
        {"clubId": str(opponent.club_id), "trustScore": 66, "difference": -12}
    ]


async def test_denial_opens_a_dispute(client, claimed_match, opponent):
    detail = (await post_match_action(client, claimed_match, opponent, "no-show/deny")).json()

    assert (detail["status"], detail["disputeReason"]) == ("disputed", "no_show_claimed")


async def test_club_can_admit_after_denying(client, claimed_match, opponent):
    await post_match_action(client, claimed_match, opponent, "no-show/deny")

    response = await post_match_action(client, claimed_match, opponent, "no-show/admit")

    assert response.json()["endReason"] == "no_show"


@pytest.mark.parametrize("action_path", ["no-show/admit", "no-show/deny"])
async def test_answer_is_safe_to_repeat(client, claimed_match, opponent, action_path):
    await post_match_action(client, claimed_match, opponent, action_path)

    response = await post_match_action(client, claimed_match, opponent, action_path)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(hours=72, seconds=-1), "awaiting_result"), (timedelta(hours=72), "disputed")],
)
async def test_unanswered_claim_is_disputed_after_72_hours(
    client, clock, run_jobs_at, claimed_match, captain, elapsed, expected_status
):
    await run_jobs_at(clock.get_time() + elapsed)

    assert (await get_match(client, claimed_match, captain))["status"] == expected_status


@pytest.mark.parametrize("action_path", ["no-show/admit", "no-show/deny"])
async def test_claimant_cannot_answer_its_own_claim(client, claimed_match, captain, action_path):
    response = await post_match_action(client, claimed_match, captain, action_path)

    assert response.status_code == 409


@pytest.mark.parametrize("action_path", ["no-show/admit", "no-show/deny"])
async def test_answer_without_a_claim_returns_409(client, played_match, captain, action_path):
    response = await post_match_action(client, played_match, captain, action_path)

    assert response.status_code == 409


async def test_denial_cannot_reopen_an_admitted_no_show(client, claimed_match, opponent):
    await post_match_action(client, claimed_match, opponent, "no-show/admit")

    response = await post_match_action(client, claimed_match, opponent, "no-show/deny")

    assert response.json()["code"] == "match_action_unavailable"


async def test_accused_club_cannot_withdraw_the_claim(client, claimed_match, opponent):
    response = await post_match_action(client, claimed_match, opponent, "no-show/withdraw")

    assert response.status_code == 409


async def test_accused_club_cannot_make_its_own_claim(client, claimed_match, opponent):
    response = await post_match_action(client, claimed_match, opponent, "no-show/claim")

    assert response.status_code == 409


async def test_denied_claim_cannot_be_withdrawn(client, claimed_match, captain, opponent):
    await post_match_action(client, claimed_match, opponent, "no-show/deny")

    response = await post_match_action(client, claimed_match, captain, "no-show/withdraw")

    assert response.status_code == 409


async def test_withdrawal_is_safe_to_repeat(client, claimed_match, captain):
    await post_match_action(client, claimed_match, captain, "no-show/withdraw")

    response = await post_match_action(client, claimed_match, captain, "no-show/withdraw")

    assert response.status_code == 200


async def test_withdrawn_claim_opens_no_dispute(client, clock, run_jobs_at, claimed_match, captain):
    await run_jobs_at(claimed_match.result_due_at)
    await post_match_action(client, claimed_match, captain, "no-show/withdraw")

    await run_jobs_at(clock.get_time() + timedelta(hours=72))

    assert (await get_match(client, claimed_match, captain))["status"] == "awaiting_result"


async def test_result_from_the_claimant_withdraws_the_claim(client, clock, claimed_match, captain):
    clock.set_time(claimed_match.result_due_at)

    detail = (await submit_result(client, claimed_match, captain)).json()

    assert (detail["status"], detail["ownSide"]["noShowClaim"]) == ("awaiting_result", None)


async def test_result_from_the_accused_club_denies_the_claim(
    client, clock, claimed_match, opponent
):
    clock.set_time(claimed_match.result_due_at)

    detail = (await submit_result(client, claimed_match, opponent)).json()

    assert detail["status"] == "disputed"
    assert detail["ownSide"]["noShowClaim"]["isDenied"] is True
