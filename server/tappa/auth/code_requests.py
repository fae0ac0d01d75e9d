"""Issues sign-in codes within the sending limits."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.auth.errors import CodeLimitReachedError, ResendTooSoonError, SmsDeliveryError
from tappa.auth.hashing import compute_keyed_hash
from tappa.auth.models import CodeRequest, PhoneVerification
from tappa.auth.schemas import CODE_LENGTH
from tappa.auth.sms import SmsGateway
from tappa.core.database import Database
from tappa.core.quotas import Quota, enforce_quota

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
CODE_LIMIT_WINDOW = timedelta(hours=1)

RESEND_QUOTA = Quota(max_count=1, window=RESEND_DELAY, error_class=ResendTooSoonError)
PHONE_QUOTA = Quota(max_count=5, window=CODE_LIMIT_WINDOW, error_class=CodeLimitReachedError)
# Carriers put many phones behind one IP address.
ADDRESS_QUOTA = Quota(max_count=1000, window=CODE_LIMIT_WINDOW, error_class=CodeLimitReachedError)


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
    await database.run_read(lambda session: _enforce_address_quota(session, address_hash, now))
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


async def _enforce_address_quota(session: AsyncSession, address_hash: str, now: datetime) -> None:
    request_times = select(CodeRequest.created_at).where(CodeRequest.address_hash == address_hash)
    await enforce_quota(session, ADDRESS_QUOTA, request_times, now)


async def _enforce_phone_quotas(session: AsyncSession, phone_hash: str, now: datetime) -> None:
    request_times = select(CodeRequest.created_at).where(CodeRequest.phone_hash == phone_hash)
    await enforce_quota(session, PHONE_QUOTA, request_times, now)
    await enforce_quota(session, RESEND_QUOTA, request_times, now)


async def _store_code(
    session: AsyncSession, *, phone_hash: str, code_hash: str, address_hash: str, now: datetime
) -> UUID:
    await _enforce_phone_quotas(session, phone_hash, now)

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
