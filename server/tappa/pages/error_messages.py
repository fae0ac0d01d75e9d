"""The text that a page shows for an error."""

import math

from tappa.auth.errors import CodeIncorrectError
from tappa.core.errors import DomainError, RateLimitedError
from tappa.pages.localization import Catalog

SECONDS_PER_MINUTE = 60


def describe_error(error: DomainError, catalog: Catalog) -> str:
    messages: dict[str, str] = catalog["errors"]
    if isinstance(error, CodeIncorrectError) and error.retry_after_seconds:
        message = messages["code_locked"]
    else:
        fallback_key = "rate_limited" if isinstance(error, RateLimitedError) else "unavailable"
        message = messages.get(error.code, messages[fallback_key])

    delay = _format_delay(error.retry_after_seconds or 0, catalog["formats"])
    return message.format(count=error.remaining_attempt_count, delay=delay)


def _format_delay(seconds: int, formats: dict[str, str]) -> str:
    if seconds <= SECONDS_PER_MINUTE:
        return formats["seconds"].format(count=seconds)
    return formats["minutes"].format(count=math.ceil(seconds / SECONDS_PER_MINUTE))
