"""Base classes of the errors that services raise. Each feature declares its own in errors.py."""

import math
from datetime import timedelta
from http import HTTPStatus
from typing import ClassVar


class DomainError(Exception):
    """A refusal that the API reports with `status` and `code`.

    `field` is the request field, in camelCase, under which a form shows the error.
    """

    status: ClassVar[HTTPStatus] = HTTPStatus.INTERNAL_SERVER_ERROR
    code: ClassVar[str] = "internal_error"
    field: ClassVar[str | None] = None

    def __init__(
        self,
        message: str,
        *,
        retry_after: timedelta | None = None,
        remaining_attempt_count: int | None = None,
    ) -> None:
        super().__init__(message)
        self.retry_after_seconds = math.ceil(retry_after.total_seconds()) if retry_after else None
        self.remaining_attempt_count = remaining_attempt_count

    @property
    def headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)} if self.retry_after_seconds else {}


class UnauthenticatedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"


class InvalidInputError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class RateLimitedError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class UnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"


def collect_error_codes(error_class: type[DomainError] = DomainError) -> set[str]:
    """Return the codes of `error_class` and of all its imported subclasses."""
    codes = {error_class.code}
    for subclass in error_class.__subclasses__():
        codes |= collect_error_codes(subclass)
    return codes
