import pytest

from tappa.notifications.models import NotificationType
from tests.matches.factories import create_match
from tests.matches.requests import (
    answer_proposal,
    get_match,
    get_proposal_id,
    post_match_action,
    propose_call_off,
    submit_result,
)
from tests.notifications.queries import list_notification_types, list_recipient_ids


@pytest.fixture
async def proposal_id(client, match, captain):
    return get_proposal_id(await propose_call_off(client, match, captain))


async def test_proposal_alone_only_notifies_the_opponent(
    client, database, match, captain, opponent
):
    response = await propose_call_off(client, match, captain)

    recipient_ids = await list_recipient_ids(database, NotificationType.MATCH_CALL_OFF_PROPOSED)
    assert (response.json()["status"], recipient_ids) == ("scheduled", [opponent.id])


@pytest.mark.usefixtures("proposal_id")
async def test_proposal_applies_to_one_match(client, database, captain, opponent):
    other_match = await create_match(database, home=captain, away=opponent)

    assert (await get_match(client, other_match, captain))["ownSide"]["proposal"] is None


async def test_agreed_call_off_abandons_the_match_without_penalty(
    client, clock, match, opponent, proposal_id
):
    clock.set_time(match.start_at)

    detail = (await answer_proposal(client, match, opponent, proposal_id, "accept")).json()

    assert (detail["status"], detail["endReason"]) == ("abandoned", "called_off")
    assert (detail["result"], detail["trustScoreChanges"]) == (None, [])


async def test_call_off_can_be_accepted_after_a_submission(
    client, played_match, captain, opponent, proposal_id
):
    await submit_result(client, played_match, captain)

    response = await answer_proposal(client, played_match, opponent, proposal_id, "accept")

    assert response.json()["endReason"] == "called_off"


async def test_repeated_acceptance_succeeds(client, match, opponent, proposal_id):
    await answer_proposal(client, match, opponent, proposal_id, "accept")

    response = await answer_proposal(client, match, opponent, proposal_id, "accept")

    assert response.json()["endReason"] == "called_off"


async def test_repeated_proposal_keeps_its_id(client, match, captain, proposal_id):
    response = await propose_call_off(client, match, captain)

    assert get_proposal_id(response) == proposal_id


@pytest.mark.parametrize("answer", ["accept", "decline"])
async def test_proposer_cannot_answer(client, match, captain, proposal_id, answer):
    response = await answer_proposal(client, match, captain, proposal_id, answer)

    assert response.status_code == 409


async def test_opponent_cannot_withdraw(client, match, opponent, proposal_id):
    response = await answer_proposal(client, match, opponent, proposal_id, "withdraw")

    assert response.status_code == 409


async def test_decline_notifies_the_proposer(
    client, database, match, captain, opponent, proposal_id
):
    await answer_proposal(client, match, opponent, proposal_id, "decline")

    assert await list_notification_types(database, captain) == ["match_call_off_declined"]


async def test_declined_proposal_leaves_the_match_scheduled(client, match, opponent, proposal_id):
    detail = (await answer_proposal(client, match, opponent, proposal_id, "decline")).json()

    assert (detail["status"], detail["ownSide"]["proposal"]) == ("scheduled", None)


async def test_withdrawn_proposal_cannot_be_accepted_in_place_of_a_newer_one(
    client, match, captain, opponent, proposal_id
):
    await answer_proposal(client, match, captain, proposal_id, "withdraw")
    await propose_call_off(client, match, captain)

    response = await answer_proposal(client, match, opponent, proposal_id, "accept")

    assert response.status_code == 409


async def test_pending_proposal_must_be_answered_before_another(client, match, captain, opponent):
    await propose_call_off(client, match, captain)

    response = await propose_call_off(client, match, opponent)

    assert response.status_code == 409


async def test_cancellation_closes_the_pending_proposal(client, match, captain, opponent):
    await propose_call_off(client, match, captain)

    response = await post_match_action(client, match, opponent, "cancel")

    assert response.json()["ownSide"]["proposal"] is None


async def test_proposing_again_after_a_withdrawal_adds_no_notification(
    client, database, match, captain, opponent, proposal_id
):
    await answer_proposal(client, match, captain, proposal_id, "withdraw")

    response = await propose_call_off(client, match, captain)

    assert get_proposal_id(response) != proposal_id
    assert await list_notification_types(database, opponent) == ["match_call_off_proposed"]
