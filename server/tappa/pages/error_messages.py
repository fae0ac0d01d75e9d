"""The text that a page shows for an error."""

import math

from tappa.auth.errors import (
    CodeExpiredError,
    CodeIncorrectError,
    ResendTooSoonError,
    SmsDeliveryError,
)
from tappa.core.errors import DomainError, RateLimitedError

SECONDS_PER_MINUTE = 60

INVALID_PHONE_MESSAGE = "Enter a 10-digit Indian mobile number."
INVALID_CODE_MESSAGE = "Enter the 6-digit code from the SMS."


def describe_error(error: DomainError) -> str:
    match error:
        case CodeIncorrectError(retry_after_seconds=int(seconds)):
            return f"Code incorrect. Try again in {_format_delay(seconds)}."
        case CodeIncorrectError():
            return f"Code incorrect. Tries left: {error.remaining_attempt_count}."
        case CodeExpiredError():
            return "This code is no longer valid. Ask for a new one."
        case ResendTooSoonError(retry_after_seconds=int(seconds)):
            return f"We just sent a code. You can ask for another in {_format_delay(seconds)}."
        case RateLimitedError(retry_after_seconds=int(seconds)):
            return f"Too many tries for now. Try again in {_format_delay(seconds)}."
        case SmsDeliveryError():
            return "We could not send the SMS. Try again in a moment."
        case _:
            return "Tappa is busy right now. Try again in a moment."


def _format_delay(seconds: int) -> str:
    if seconds <= SECONDS_PER_MINUTE:
        return f"{seconds} s"
    return f"{math.ceil(seconds / SECONDS_PER_MINUTE)} min"
