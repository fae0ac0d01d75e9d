"""Routing and responses of the HTML pages, which are not part of the OpenAPI file."""

from http import HTTPStatus

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute

from tappa.api.dependencies import limit_address_rate
from tappa.core.errors import DomainError, NotFoundError
from tappa.pages.error_messages import describe_error
from tappa.pages.localization import CATALOGS, Catalog, select_language
from tappa.pages.rendering import CONTENT_SECURITY_POLICY, render_template

PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    # A page can hold a phone number, or an item that a moderator hides later.
    "Cache-Control": "no-store",
    # A URL can hold an invite code.
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "X-Content-Type-Options": "nosniff",
}


class PageRoute(APIRoute):
    """Marks a route whose errors are answered with a page instead of JSON."""


def create_page_router() -> APIRouter:
    return APIRouter(
        route_class=PageRoute, dependencies=[Depends(limit_address_rate)], include_in_schema=False
    )


def is_page_request(request: Request) -> bool:
    """A truncated link matches no route, so the browser's Accept header counts too."""
    is_page_route = isinstance(request.scope.get("route"), PageRoute)
    return is_page_route or "text/html" in request.headers.get("Accept", "")


def get_catalog(request: Request) -> Catalog:
    return CATALOGS[select_language(request.headers.get("Accept-Language", ""))]


def render_page(
    request: Request,
    template_name: str,
    status: int = HTTPStatus.OK,
    catalog: Catalog | None = None,
    **values: object,
) -> HTMLResponse:
    """`catalog` overrides the language of the request."""
    settings = request.app.state.context.settings
    content = render_template(template_name, settings, catalog or get_catalog(request), **values)
    return HTMLResponse(content, status_code=status, headers=PAGE_HEADERS)


def render_error(
    request: Request, template_name: str, error: DomainError, **values: object
) -> HTMLResponse:
    catalog = get_catalog(request)
    message = describe_error(error, catalog)
    response = render_page(
        request, template_name, error.status, catalog, error_message=message, **values
    )
    response.headers.update(error.headers)
    return response


def render_not_found_page(request: Request) -> HTMLResponse:
    return render_page(request, "not_found.html", HTTPStatus.NOT_FOUND)


def render_error_page(request: Request, error: DomainError) -> HTMLResponse:
    if isinstance(error, NotFoundError):
        return render_not_found_page(request)
    return render_error(request, "error.html", error)
