import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.auth.hashing import hash_token
from tappa.auth.models import AuthSession
from tappa.core.errors import UnauthenticatedError
from tappa.realtime.publishing import close_sockets
from tappa.users.models import User

SESSION_LIFETIME = timedelta(days=365)

# Built once, because every request runs it.
SELECT_USER_BY_TOKEN = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.token_hash == bindparam("token_hash"))
    .where(col(AuthSession.expires_at) > bindparam("now"))
)


def create_session_token(session: AsyncSession, *, user_id: UUID, now: datetime) -> str:
    token = secrets.token_urlsafe()
    session.add(
        AuthSession(
            token_hash=hash_token(token),
            user_id=user_id,
            created_at=now,
            expires_at=now + SESSION_LIFETIME,
        )
    )
    return token


async def authenticate_token(session: AsyncSession, *, token: str, now: datetime) -> User:
    parameters = {"token_hash": hash_token(token), "now": now}
    user = (await session.exec(SELECT_USER_BY_TOKEN, params=parameters)).first()
    if user is None:
        raise UnauthenticatedError("Bearer token is unknown, revoked or expired")
    return user


async def revoke_session_token(session: AsyncSession, *, token: str) -> None:
    auth_session = await session.get(AuthSession, hash_token(token))
    if auth_session is not None:
        await session.delete(auth_session)
        await close_sockets(
            session, user_id=auth_session.user_id, token_hash=auth_session.token_hash
        )
