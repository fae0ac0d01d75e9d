"""Dependencies of the endpoints. They are async because FastAPI runs other functions in threads."""

from datetime import datetime
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.api.context import AppContext, get_app_context
from tappa.api.rate_limits import ADDRESS_RATE_LIMIT, USER_RATE_LIMIT
from tappa.auth.sessions import authenticate_token
from tappa.core.errors import UnauthenticatedError
from tappa.core.idempotency import IdempotentRequest
from tappa.users.models import User
from tappa.users.service import require_posting_permission

Context = Annotated[AppContext, Depends(get_app_context)]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_time(context: Context) -> datetime:
    return context.clock.get_time()


Now = Annotated[datetime, Depends(get_current_time)]


async def get_session(request: Request) -> AsyncSession:
    """Return the session that TransactionalRoute opened."""
    session: AsyncSession = request.state.session
    return session


Session = Annotated[AsyncSession, Depends(get_session)]


async def get_bearer_token(credentials: Credentials) -> str:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user(
    context: Context, session: Session, token: BearerToken, now: Now
) -> User:
    user = await authenticate_token(session, token=token, now=now)
    context.rate_limiter.count_request(USER_RATE_LIMIT, str(user.id))
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_posting_user(current_user: CurrentUser, now: Now) -> User:
    """Return the current user, who must have a profile and no suspension."""
    require_posting_permission(current_user, now)
    return current_user


PostingUser = Annotated[User, Depends(get_posting_user)]


async def get_detached_user(context: Context, token: BearerToken, now: Now) -> User:
    """Return the current user for an endpoint that opens its own transactions."""
    return await context.database.run_read(
        lambda session: get_current_user(context, session, token, now)
    )


DetachedUser = Annotated[User, Depends(get_detached_user)]


async def get_detached_posting_user(current_user: DetachedUser, now: Now) -> User:
    return await get_posting_user(current_user, now)


DetachedPostingUser = Annotated[User, Depends(get_detached_posting_user)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def limit_address_rate(context: Context, client_address: ClientAddress) -> None:
    context.rate_limiter.count_request(ADDRESS_RATE_LIMIT, client_address)


async def get_idempotent_request(
    request: Request,
    session: Session,
    current_user: CurrentUser,
    now: Now,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern="^[ -~]{1,255}$")] = None,
) -> IdempotentRequest:
    return IdempotentRequest(
        session=session,
        user_id=current_user.id,
        path=request.url.path,
        key=key,
        body=await request.body(),
        now=now,
    )


Idempotency = Annotated[IdempotentRequest, Depends(get_idempotent_request)]
