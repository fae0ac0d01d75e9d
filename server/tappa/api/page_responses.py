"""Routing and responses of the HTML pages, which are not part of the OpenAPI file."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute

from tappa.api.context import AppContext, get_app_context
from tappa.api.dependencies import limit_address_rate
from tappa.core.errors import DomainError, NotFoundError
from tappa.pages.error_messages import describe_error
from tappa.pages.rendering import CONTENT_SECURITY_POLICY, render_template

PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    # A page can hold a phone number, or an item that a moderator hides later.
    "Cache-Control": "no-store",
    # A URL can hold an invite code.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def render_page(
    context: AppContext, template_name: str, status: int = HTTPStatus.OK, /, **values: object
) -> HTMLResponse:
    content = render_template(template_name, context.settings, **values)
    return HTMLResponse(content, status_code=status, headers=PAGE_HEADERS)


def render_error(
    context: AppContext, template_name: str, error: DomainError, **values: object
) -> HTMLResponse:
    response = render_page(
        context, template_name, error.status, error_message=describe_error(error), **values
    )
    if error.retry_after_seconds:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


class PageRoute(APIRoute):
    """Answers a refused request with a page instead of JSON. A malformed id is a missing item."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            context = await get_app_context(request)
            try:
                return await handle_request(request)
            except (NotFoundError, RequestValidationError):
                return render_page(context, "not_found.html", HTTPStatus.NOT_FOUND)
            except DomainError as error:
                return render_error(context, "error.html", error)

        return handle_page_request


def create_page_router() -> APIRouter:
    return APIRouter(
        route_class=PageRoute, dependencies=[Depends(limit_address_rate)], include_in_schema=False
    )
