from pydantic import Field

from tappa.auth.phone import Phone
from tappa.core.schemas import Schema

CODE_LENGTH = 6


class RequestCodeRequest(Schema):
    phone: Phone


class RequestCodeResponse(Schema):
    phone: str
    resend_after_seconds: int


class VerifyCodeRequest(Schema):
    phone: Phone
    code: str = Field(min_length=CODE_LENGTH, max_length=CODE_LENGTH, pattern="^[0-9]+$")
