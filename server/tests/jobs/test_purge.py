from datetime import timedelta
from uuid import uuid4

import pytest

from tappa.auth.models import AuthSession, CodeRequest, PhoneVerification, SuspendedPhone
from tappa.core.models import IdempotencyRecord
from tappa.jobs.purge import purge_expired_rows
from tappa.users.models import ViolationReason
from tests.auth.requests import request_code
from tests.clock import START_TIME
from tests.rows import insert_row, list_rows

EXPIRING_MODELS = [AuthSession, CodeRequest, IdempotencyRecord, PhoneVerification, SuspendedPhone]


@pytest.fixture(autouse=True)
async def one_row_per_table(client, database, player):
    await request_code(client)
    await insert_row(
        database,
        IdempotencyRecord(
            user_id=player.id, path="/clubs", key="1", resource_id=uuid4(), created_at=START_TIME
        ),
    )
    await insert_row(
        database,
        SuspendedPhone(
            phone_hash="hash",
            suspended_until=START_TIME + timedelta(days=7),
            reason=ViolationReason.SPAM,
        ),
    )


@pytest.mark.parametrize("model", EXPIRING_MODELS)
async def test_expired_rows_are_deleted(database, model):
    await purge_expired_rows(database, START_TIME + timedelta(days=365))

    assert await list_rows(database, model) == []


@pytest.mark.parametrize("model", EXPIRING_MODELS)
async def test_current_rows_are_kept(database, model):
    await purge_expired_rows(database, START_TIME + timedelta(minutes=59))

    assert len(await list_rows(database, model)) == 1
