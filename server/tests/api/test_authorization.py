"""Runs over every operation, so that a route added later is covered once it is classified."""

import pytest

from tappa.users.models import User, UserStatus
from tests.api.operations import (
    ANONYMOUS,
    CAPTAIN_READS,
    CAPTAIN_WRITES,
    CAPTAIN_WRITES_DURING_SUSPENSION,
    MODERATOR_OPERATIONS,
    OPERATIONS,
    PLAYER_WRITES,
    READS,
    WRITES_DURING_SUSPENSION,
)
from tests.rows import update_row

CAPTAIN_OPERATIONS = CAPTAIN_READS + CAPTAIN_WRITES + CAPTAIN_WRITES_DURING_SUSPENSION
SIGNED_IN_OPERATIONS = (
    READS + WRITES_DURING_SUSPENSION + PLAYER_WRITES + CAPTAIN_OPERATIONS + MODERATOR_OPERATIONS
)


async def collect_error_codes(call_operation, operation_ids, headers):
    """Return the error code of each operation, or None where it succeeded."""
    responses = {name: await call_operation(name, headers) for name in operation_ids}
    return {
        name: None if response.is_success else response.json()["code"]
        for name, response in responses.items()
    }


async def suspend_user(database, user, **columns):
    await update_row(database, User, user.id, status=UserStatus.SUSPENDED, **columns)


def test_every_operation_is_classified_once():
    assert sorted(ANONYMOUS + SIGNED_IN_OPERATIONS) == sorted(OPERATIONS)


async def test_anonymous_caller_is_unauthenticated(call_operation):
    codes = await collect_error_codes(call_operation, SIGNED_IN_OPERATIONS, headers={})

    assert codes == dict.fromkeys(SIGNED_IN_OPERATIONS, "unauthenticated")


async def test_outsider_cannot_act_as_a_captain(call_operation, player):
    codes = await collect_error_codes(call_operation, CAPTAIN_OPERATIONS, player.headers)

    assert codes == dict.fromkeys(CAPTAIN_OPERATIONS, "forbidden")


async def test_ordinary_member_cannot_act_as_a_captain(call_operation, member):
    codes = await collect_error_codes(call_operation, CAPTAIN_OPERATIONS, member.headers)

    assert codes == dict.fromkeys(CAPTAIN_OPERATIONS, "forbidden")


async def test_captain_cannot_act_as_a_moderator(call_operation, captain):
    codes = await collect_error_codes(call_operation, MODERATOR_OPERATIONS, captain.headers)

    assert codes == dict.fromkeys(MODERATOR_OPERATIONS, "forbidden")


async def test_suspended_user_cannot_post(call_operation, database, captain):
    operation_ids = PLAYER_WRITES + CAPTAIN_WRITES + MODERATOR_OPERATIONS
    await suspend_user(database, captain, is_moderator=True)

    codes = await collect_error_codes(call_operation, operation_ids, captain.headers)

    assert codes == dict.fromkeys(operation_ids, "account_suspended")


async def test_suspended_user_can_read(call_operation, database, captain):
    await suspend_user(database, captain)

    codes = await collect_error_codes(call_operation, READS + CAPTAIN_READS, captain.headers)

    assert codes == dict.fromkeys(READS + CAPTAIN_READS, None)


# The owner of a club with members can neither leave nor archive it. The club tests cover those two.
@pytest.mark.parametrize(
    "operation_id",
    sorted(
        {*WRITES_DURING_SUSPENSION, *CAPTAIN_WRITES_DURING_SUSPENSION}
        - {"leave_club", "archive_club"}
    ),
)
async def test_suspended_owner_keeps_the_exempt_writes(
    call_operation, database, captain, operation_id
):
    await suspend_user(database, captain)

    response = await call_operation(operation_id, captain.headers)

    assert response.is_success
