"""Checks sign-in codes and counts the failed attempts."""

import hmac
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.auth.errors import CodeExpiredError, CodeIncorrectError, VerificationLockedError
from tappa.auth.hashing import compute_keyed_hash
from tappa.auth.models import PhoneVerification
from tappa.core.database import Database

FAILURES_PER_LOCKOUT = 3
MAX_FAILURES_PER_CODE = 9
LOCKOUT_DURATION = timedelta(seconds=60)


async def consume_code(
    database: Database, *, phone: str, code: str, secret_key: SecretStr, now: datetime
) -> None:
    """Use up the code that `phone` received, or raise the reason for refusing `code`."""
    phone_hash = compute_keyed_hash(phone, secret_key)
    code_hash = compute_keyed_hash(phone + code, secret_key)
    # The transaction returns CodeIncorrectError, because raising it would roll back the count.
    error = await database.run_write(
        lambda session: _check_code(session, phone_hash=phone_hash, code_hash=code_hash, now=now)
    )
    if error:
        raise error


async def _check_code(
    session: AsyncSession, *, phone_hash: str, code_hash: str, now: datetime
) -> CodeIncorrectError | None:
    verification = await session.get(PhoneVerification, phone_hash)
    if verification and verification.locked_until and now < verification.locked_until:
        raise VerificationLockedError(
            f"Verification is locked until {verification.locked_until}",
            retry_after=verification.locked_until - now,
        )
    if verification is None or verification.expires_at <= now:
        raise CodeExpiredError("phone has no valid code")
    if not hmac.compare_digest(verification.code_hash, code_hash):
        return _record_failure(verification, now)

    await session.delete(verification)
    return None


def _record_failure(verification: PhoneVerification, now: datetime) -> CodeIncorrectError:
    verification.code_failure_count += 1
    if verification.code_failure_count >= MAX_FAILURES_PER_CODE:
        verification.expires_at = now

    verification.lockout_failure_count += 1
    remaining_attempt_count = FAILURES_PER_LOCKOUT - verification.lockout_failure_count
    if remaining_attempt_count == 0:
        verification.lockout_failure_count = 0
        verification.locked_until = now + LOCKOUT_DURATION

    return CodeIncorrectError(
        "code does not match the code sent to phone",
        remaining_attempt_count=remaining_attempt_count,
        retry_after=LOCKOUT_DURATION if remaining_attempt_count == 0 else None,
    )
