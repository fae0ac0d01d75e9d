"""Issues sign-in codes within the sending limits."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.auth.errors import CodeLimitReachedError, ResendTooSoonError, SmsDeliveryError
from tappa.auth.hashing import compute_keyed_hash
from tappa.auth.models import CodeRequest, PhoneVerification
from tappa.auth.schemas import CODE_LENGTH
from tappa.auth.sms import SmsGateway
from tappa.core.database import Database

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
CODE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_PHONE = 5
# Carriers put many phones behind one IP address.
MAX_CODES_PER_ADDRESS = 1000


async def send_sign_in_code(
    database: Database,
    sms_gateway: SmsGateway,
    *,
    phone: str,
    client_address: str,
    secret_key: SecretStr,
    now: datetime,
) -> None:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    address_hash = compute_keyed_hash(client_address, secret_key)

    # Counted outside the write transaction, where all requests from one address would conflict.
    await database.run_read(lambda session: _enforce_address_limit(session, address_hash, now))
    request_id = await database.run_write(
        lambda session: _store_code(
            session,
            phone_hash=compute_keyed_hash(phone, secret_key),
            code_hash=compute_keyed_hash(phone + code, secret_key),
            address_hash=address_hash,
            now=now,
        )
    )
    try:
        await sms_gateway.send_code(phone=phone, code=code)
    except SmsDeliveryError:
        await database.run_write(lambda session: _revoke_code(session, request_id, now))
        raise


async def _enforce_address_limit(session: AsyncSession, address_hash: str, now: datetime) -> None:
    statement = select(func.count()).where(
        CodeRequest.address_hash == address_hash, CodeRequest.created_at > now - CODE_LIMIT_WINDOW
    )
    if (await session.exec(statement)).one() >= MAX_CODES_PER_ADDRESS:
        raise CodeLimitReachedError(
            f"Client address requested {MAX_CODES_PER_ADDRESS} codes in {CODE_LIMIT_WINDOW}",
            retry_after=CODE_LIMIT_WINDOW,
        )


async def _enforce_phone_limits(session: AsyncSession, phone_hash: str, now: datetime) -> None:
    statement = (
        select(CodeRequest.created_at)
        .where(CodeRequest.phone_hash == phone_hash)
        .where(CodeRequest.created_at > now - CODE_LIMIT_WINDOW)
    )
    request_times = (await session.exec(statement)).all()
    if len(request_times) >= MAX_CODES_PER_PHONE:
        raise CodeLimitReachedError(
            f"phone received {MAX_CODES_PER_PHONE} codes in {CODE_LIMIT_WINDOW}",
            retry_after=min(request_times) + CODE_LIMIT_WINDOW - now,
        )
    if request_times and now < max(request_times) + RESEND_DELAY:
        raise ResendTooSoonError(
            f"phone received a code less than {RESEND_DELAY} ago",
            retry_after=max(request_times) + RESEND_DELAY - now,
        )


async def _store_code(
    session: AsyncSession, *, phone_hash: str, code_hash: str, address_hash: str, now: datetime
) -> UUID:
    await _enforce_phone_limits(session, phone_hash, now)

    expires_at = now + CODE_LIFETIME
    verification = await session.get(PhoneVerification, phone_hash)
    if verification is None:
        session.add(
            PhoneVerification(phone_hash=phone_hash, code_hash=code_hash, expires_at=expires_at)
        )
    else:
        verification.code_hash = code_hash
        verification.expires_at = expires_at
        verification.code_failure_count = 0

    request = CodeRequest(phone_hash=phone_hash, address_hash=address_hash, created_at=now)
    session.add(request)
    return request.id


async def _revoke_code(session: AsyncSession, request_id: UUID, now: datetime) -> None:
    """Void an undelivered code and remove it from the limits, so that a retry is not refused."""
    request = await session.get_one(CodeRequest, request_id)
    await session.delete(request)
    await session.exec(
        update(PhoneVerification)
        .where(col(PhoneVerification.phone_hash) == request.phone_hash)
        .values(expires_at=now)
    )
