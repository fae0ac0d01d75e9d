"""Account deletion without the app. No response depends on whether the number has an account."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Form, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from tappa.account.deletion import delete_account
from tappa.api.dependencies import ClientAddress, Context, Now
from tappa.api.page_responses import create_page_router, get_catalog, render_error, render_page
from tappa.auth.code_requests import send_sign_in_code
from tappa.auth.code_verification import consume_code
from tappa.auth.schemas import RequestCodeRequest, VerifyCodeRequest
from tappa.core.errors import DomainError, RateLimitedError
from tappa.users.service import find_user_by_phone

PHONE_TEMPLATE = "deletion/phone.html"
CODE_TEMPLATE = "deletion/code.html"

FormText = Annotated[str, Form()]

router = create_page_router()


# A browser that restores a tab repeats the address of a submitted form as a GET.
@router.get("/delete-account/confirm")
@router.get("/delete-account")
async def get_deletion_page(request: Request) -> HTMLResponse:
    return render_page(request, PHONE_TEMPLATE, phone="", error_message=None)


@router.post("/delete-account")
async def request_deletion_code(
    request: Request,
    context: Context,
    client_address: ClientAddress,
    now: Now,
    phone: FormText = "",
) -> HTMLResponse:
    try:
        phone = RequestCodeRequest(phone=phone).phone
        await send_sign_in_code(
            context.database,
            context.sms_gateway,
            phone=phone,
            client_address=client_address,
            secret_key=context.settings.secret_key,
            now=now,
        )
    except ValidationError:
        return _render_invalid_form(request, PHONE_TEMPLATE, "invalid_phone", phone)
    except RateLimitedError as error:
        # An earlier code can still be valid.
        return render_error(request, CODE_TEMPLATE, error, phone=phone)
    except DomainError as error:
        return render_error(request, PHONE_TEMPLATE, error, phone=phone)
    return render_page(request, CODE_TEMPLATE, phone=phone, error_message=None)


@router.post("/delete-account/confirm")
async def confirm_deletion(
    request: Request, context: Context, now: Now, phone: FormText = "", code: FormText = ""
) -> HTMLResponse:
    database, secret_key = context.database, context.settings.secret_key
    try:
        form = VerifyCodeRequest(phone=phone, code=_extract_ascii_digits(code))
        await consume_code(
            database, phone=form.phone, code=form.code, secret_key=secret_key, now=now
        )
    except ValidationError:
        return _render_invalid_form(request, CODE_TEMPLATE, "invalid_code", phone)
    except DomainError as error:
        return render_error(request, CODE_TEMPLATE, error, phone=phone)

    user = await database.run_read(lambda session: find_user_by_phone(session, form.phone))
    if user:
        await delete_account(
            database, context.photo_storage, user_id=user.id, secret_key=secret_key, now=now
        )
    return render_page(request, "deletion/done.html")


def _extract_ascii_digits(text: str) -> str:
    """Drop separators, and convert the digits of other scripts."""
    return "".join(str(int(character)) for character in text if character.isdecimal())


def _render_invalid_form(
    request: Request, template_name: str, message_key: str, phone: str
) -> HTMLResponse:
    error_message = get_catalog(request)["errors"][message_key]
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    return render_page(request, template_name, status, error_message=error_message, phone=phone)
