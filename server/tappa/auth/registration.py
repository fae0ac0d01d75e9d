from datetime import datetime

from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.auth.hashing import compute_keyed_hash
from tappa.auth.models import SuspendedPhone
from tappa.users.models import User, UserStatus
from tappa.users.service import find_user_by_phone

TERMS_VERSION = "2027-01-09"


async def get_or_register_user(
    session: AsyncSession, *, phone: str, secret_key: SecretStr, now: datetime
) -> User:
    """Return the account of a verified `phone`, and record that it accepted the current terms."""
    user = await find_user_by_phone(session, phone)
    if user is None:
        user = User(phone=phone, terms_version=TERMS_VERSION, terms_accepted_at=now, created_at=now)
        await _restore_suspension(session, user, compute_keyed_hash(phone, secret_key))
        session.add(user)
        await session.flush()
    elif user.terms_version != TERMS_VERSION:
        user.terms_version = TERMS_VERSION
        user.terms_accepted_at = now
    return user


def preserve_suspension(
    session: AsyncSession, user: User, *, secret_key: SecretStr, now: datetime
) -> None:
    """Keep a running suspension under a hash of the phone number, before `user` is deleted."""
    if user.phone and user.is_suspended(now):
        session.add(
            SuspendedPhone(
                phone_hash=compute_keyed_hash(user.phone, secret_key),
                suspension_id=user.suspension_id,
                suspended_until=user.suspended_until,
                reason=user.suspension_reason,
            )
        )


async def _restore_suspension(session: AsyncSession, user: User, phone_hash: str) -> None:
    suspended_phone = await session.get(SuspendedPhone, phone_hash)
    if suspended_phone:
        user.status = UserStatus.SUSPENDED
        user.suspension_id = suspended_phone.suspension_id
        user.suspended_until = suspended_phone.suspended_until
        user.suspension_reason = suspended_phone.reason
        await session.delete(suspended_phone)
