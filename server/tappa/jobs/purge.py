"""Deletes rows that have expired."""

from datetime import datetime, timedelta

from sqlalchemy import Delete
from sqlmodel import col, delete

from tappa.auth.code_requests import CODE_LIMIT_WINDOW
from tappa.auth.models import AuthSession, CodeRequest, PhoneVerification, SuspendedPhone
from tappa.core.database import Database
from tappa.core.idempotency import IDEMPOTENCY_KEY_LIFETIME
from tappa.core.models import IdempotencyRecord
from tappa.jobs.job import Job


async def purge_expired_rows(database: Database, now: datetime) -> None:
    code_cutoff = now - CODE_LIMIT_WINDOW
    key_cutoff = now - IDEMPOTENCY_KEY_LIFETIME
    statements = [
        delete(CodeRequest).where(col(CodeRequest.created_at) < code_cutoff),
        delete(PhoneVerification).where(col(PhoneVerification.expires_at) < code_cutoff),
        delete(AuthSession).where(col(AuthSession.expires_at) <= now),
        delete(SuspendedPhone).where(col(SuspendedPhone.suspended_until) <= now),
        delete(IdempotencyRecord).where(col(IdempotencyRecord.created_at) < key_cutoff),
    ]
    for statement in statements:
        await _delete_rows(database, statement)


async def _delete_rows(database: Database, statement: Delete) -> None:
    await database.run_write(lambda session: session.exec(statement))


JOBS = [Job(run=purge_expired_rows, interval=timedelta(minutes=10))]
