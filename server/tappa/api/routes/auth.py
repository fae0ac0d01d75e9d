from http import HTTPStatus

from fastapi import APIRouter, Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.api.dependencies import (
    BearerToken,
    ClientAddress,
    Context,
    Now,
    get_detached_user,
    limit_address_rate,
)
from tappa.auth.code_requests import RESEND_DELAY, send_sign_in_code
from tappa.auth.code_verification import consume_code
from tappa.auth.registration import get_or_register_user
from tappa.auth.schemas import RequestCodeRequest, RequestCodeResponse, VerifyCodeRequest
from tappa.auth.sessions import create_session_token, revoke_session_token
from tappa.profiles.current_user import SignInResponse, build_current_user_response

router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(limit_address_rate)])


@router.post("/request-code")
async def request_code(
    body: RequestCodeRequest, context: Context, client_address: ClientAddress, now: Now
) -> RequestCodeResponse:
    await send_sign_in_code(
        context.database,
        context.sms_gateway,
        phone=body.phone,
        client_address=client_address,
        secret_key=context.settings.secret_key,
        now=now,
    )
    return RequestCodeResponse(phone=body.phone, resend_after_seconds=RESEND_DELAY.seconds)


@router.post("/verify")
async def verify_code(body: VerifyCodeRequest, context: Context, now: Now) -> SignInResponse:
    secret_key = context.settings.secret_key

    async def sign_in(session: AsyncSession) -> SignInResponse:
        user = await get_or_register_user(session, phone=body.phone, secret_key=secret_key, now=now)
        return SignInResponse(
            token=create_session_token(session, user_id=user.id, now=now),
            user=await build_current_user_response(session, user, now),
        )

    await consume_code(
        context.database, phone=body.phone, code=body.code, secret_key=secret_key, now=now
    )
    return await context.database.run_write(sign_in)


@router.post(
    "/sign-out", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(get_detached_user)]
)
async def sign_out(context: Context, token: BearerToken) -> None:
    await context.database.run_write(lambda session: revoke_session_token(session, token=token))
