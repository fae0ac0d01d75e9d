from tappa.core.errors import InvalidInputError, RateLimitedError, UnavailableError


class CodeIncorrectError(InvalidInputError):
    code = "code_incorrect"
    field = "code"


class CodeExpiredError(InvalidInputError):
    code = "code_expired"
    field = "code"


class VerificationLockedError(RateLimitedError):
    code = "verification_locked"


class ResendTooSoonError(RateLimitedError):
    code = "resend_too_soon"


class CodeLimitReachedError(RateLimitedError):
    code = "code_limit_reached"


class SmsDeliveryError(UnavailableError):
    code = "sms_delivery_failed"
