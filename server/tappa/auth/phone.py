from typing import Annotated

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, PhoneNumberType
from pydantic import AfterValidator, Field

REGION_CODE = "IN"
MOBILE_NUMBER_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)


def normalize_phone(text: str) -> str:
    """Return the Indian mobile number in `text` in E.164 format."""
    try:
        number = phonenumbers.parse(text, REGION_CODE)
    except NumberParseException as error:
        raise ValueError("phone is not a phone number") from error

    is_indian = phonenumbers.is_valid_number_for_region(number, REGION_CODE)
    if not is_indian or phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        raise ValueError("phone is not an Indian mobile number")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


Phone = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone)]
