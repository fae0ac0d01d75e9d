"""Deletes rows that have expired."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import inspect, select, tuple_
from sqlalchemy.orm import Mapped
from sqlmodel import col, delete

from tappa.auth.code_requests import CODE_LIMIT_WINDOW
from tappa.auth.models import AuthSession, CodeRequest, PhoneVerification, SuspendedPhone
from tappa.core.columns import Table
from tappa.core.database import Database
from tappa.core.idempotency import IDEMPOTENCY_KEY_LIFETIME
from tappa.core.models import IdempotencyRecord
from tappa.jobs.job import Job
from tappa.notifications.models import Notification
from tappa.notifications.service import NOTIFICATION_LIFETIME

# Short transactions keep the purge from conflicting with users' writes.
BATCH_SIZE = 500

# A table, its indexed timestamp column, and the time for which a row is kept after that timestamp.
RETENTION_RULES: list[tuple[type[Table], Mapped[Any], timedelta]] = [
    (CodeRequest, col(CodeRequest.created_at), CODE_LIMIT_WINDOW),
    (PhoneVerification, col(PhoneVerification.expires_at), CODE_LIMIT_WINDOW),
    (AuthSession, col(AuthSession.expires_at), timedelta()),
    (SuspendedPhone, col(SuspendedPhone.suspended_until), timedelta()),
    (IdempotencyRecord, col(IdempotencyRecord.created_at), IDEMPOTENCY_KEY_LIFETIME),
    (Notification, col(Notification.created_at), NOTIFICATION_LIFETIME),
]


async def purge_expired_rows(database: Database, now: datetime) -> None:
    for model, timestamp_column, retention in RETENTION_RULES:
        await _delete_in_batches(database, model, timestamp_column, cutoff=now - retention)


async def _delete_in_batches(
    database: Database, model: type[Table], timestamp_column: Mapped[Any], *, cutoff: datetime
) -> None:
    primary_key = inspect(model).primary_key
    oldest_keys = (
        select(*primary_key)
        .where(timestamp_column < cutoff)
        .order_by(timestamp_column)
        .limit(BATCH_SIZE)
    )
    statement = delete(model).where(tuple_(*primary_key).in_(oldest_keys))

    deleted_count = BATCH_SIZE
    while deleted_count == BATCH_SIZE:
        deleted_count = (await database.run_write(lambda session: session.exec(statement))).rowcount


JOBS = [Job(run=purge_expired_rows, interval=timedelta(minutes=10))]
