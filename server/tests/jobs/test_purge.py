from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest

from tappa.auth.models import AuthSession, CodeRequest, PhoneVerification, SuspendedPhone
from tappa.core.models import IdempotencyRecord
from tappa.jobs.purge import purge_expired_rows
from tappa.notifications.models import Notification
from tappa.users.models import ViolationReason
from tests.auth.requests import request_code
from tests.clock import START_TIME
from tests.notifications.factories import create_notification, create_notification_history
from tests.rows import insert_row, list_rows, update_row

RETENTIONS = [
    (AuthSession, timedelta(days=365)),
    (CodeRequest, timedelta(hours=1)),
    (IdempotencyRecord, timedelta(days=7)),
    (Notification, timedelta(days=90)),
    (PhoneVerification, timedelta(minutes=70)),
    (SuspendedPhone, timedelta(days=7)),
]


@pytest.fixture(autouse=True)
async def one_row_per_table(client, database, player):
    await request_code(client)
    await create_notification(database, user=player)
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


@pytest.mark.parametrize(("model", "retention"), RETENTIONS)
async def test_row_is_deleted_after_its_retention(database, model, retention):
    await purge_expired_rows(database, START_TIME + retention + timedelta(seconds=1))

    assert await list_rows(database, model) == []


@pytest.mark.parametrize(("model", "retention"), RETENTIONS)
async def test_row_is_kept_for_its_whole_retention(database, model, retention):
    await purge_expired_rows(database, START_TIME + retention)

    assert len(await list_rows(database, model)) == 1


async def test_permanent_suspension_of_a_deleted_account_is_kept(database):
    await update_row(database, SuspendedPhone, "hash", suspended_until=None)

    await purge_expired_rows(database, START_TIME + timedelta(days=3650))

    assert len(await list_rows(database, SuspendedPhone)) == 1


async def test_backlog_of_several_batches_is_deleted(database, monkeypatch, player):
    monkeypatch.setattr("tappa.jobs.purge.BATCH_SIZE", 2)
    await create_notification_history(database, user=player, notification_count=4)

    await purge_expired_rows(database, START_TIME + timedelta(days=91))

    assert await list_rows(database, Notification) == []


async def test_transaction_deletes_at_most_one_batch(database, monkeypatch, player):
    monkeypatch.setattr("tappa.jobs.purge.BATCH_SIZE", 2)
    await create_notification_history(database, user=player, notification_count=4)
    deleted_counts = []

    async def run_and_record_write(operation):
        result = await database.run_write(operation)
        deleted_counts.append(result.rowcount)
        return result

    await purge_expired_rows(Mock(run_write=run_and_record_write), START_TIME + timedelta(days=91))

    assert max(deleted_counts) == 2
