"""Converts every failure to the API's one error format, or to a page for a browser."""

from collections.abc import Mapping
from datetime import timedelta
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tappa.api.page_responses import is_page_request, render_error_page, render_not_found_page
from tappa.core.errors import (
    DomainError,
    InvalidInputError,
    NotFoundError,
    UnavailableError,
    collect_error_codes,
)
from tappa.core.logging import log_error
from tappa.core.schemas import Schema

DATABASE_RETRY_DELAY = timedelta(seconds=1)


def _declare_error_codes(json_schema: dict[str, Any]) -> None:
    json_schema["enum"] = sorted(collect_error_codes())


class ErrorResponse(Schema):
    code: str = Field(json_schema_extra=_declare_error_codes)
    message: str
    field_errors: dict[str, str] = Field(description="An error code for each refused field.")
    retry_after_seconds: int | None = None
    remaining_attempt_count: int | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "503": {"model": ErrorResponse, "description": "The request can be sent again."},
}


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(_handle_domain_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(OperationalError)(_handle_database_unavailable)
    app.exception_handler(PoolTimeoutError)(_handle_database_unavailable)
    # Handling DBAPIError separately stops uvicorn from logging its message, which quotes rows.
    app.exception_handler(DBAPIError)(_handle_unexpected_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_domain_error(request: Request, error: DomainError) -> Response:
    if is_page_request(request):
        return render_error_page(request, error)
    body = ErrorResponse(
        code=error.code,
        message=str(error),
        field_errors={error.field: error.code} if error.field else {},
        retry_after_seconds=error.retry_after_seconds,
        remaining_attempt_count=error.remaining_attempt_count,
    )
    return _build_response(error.status, body, error.headers)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    if is_page_request(request):
        return render_not_found_page(request)
    # A location is (source, field, ...), for example ("body", "achievements", 2).
    failures = {".".join(map(str, item["loc"][1:])) or "body": item for item in error.errors()}
    body = ErrorResponse(
        code=InvalidInputError.code,
        message="; ".join(f"{field}: {failure['msg']}" for field, failure in failures.items()),
        field_errors={field: failure["type"] for field, failure in failures.items()},
    )
    return _build_response(InvalidInputError.status, body)


async def _handle_http_error(request: Request, error: HTTPException) -> Response:
    if is_page_request(request) and error.status_code == HTTPStatus.NOT_FOUND:
        return render_not_found_page(request)
    error_class = NotFoundError if error.status_code == HTTPStatus.NOT_FOUND else InvalidInputError
    body = ErrorResponse(code=error_class.code, message=error.detail, field_errors={})
    return _build_response(error.status_code, body, error.headers)


async def _handle_database_unavailable(request: Request, error: Exception) -> Response:
    log_error("database_unavailable", error)
    return await _handle_domain_error(
        request, UnavailableError("Database is busy or down", retry_after=DATABASE_RETRY_DELAY)
    )


async def _handle_unexpected_error(request: Request, error: Exception) -> Response:
    log_error("unexpected_error", error)
    return await _handle_domain_error(request, DomainError("Internal server error"))


def _build_response(
    status: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code=status, headers=headers)
