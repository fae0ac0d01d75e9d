"""Cleaning and comparison of the text that users type or paste."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator
from pydantic_core import PydanticCustomError, PydanticKnownError

# Control characters other than tab and line breaks.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]")

# Zero-width spaces and direction marks arrive with pasted text. The joiners U+200C and U+200D are
# not listed, because Indian scripts need them.
INVISIBLE_CHARACTERS = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")

# First letters of the Unicode categories: letters, combining marks and numbers.
NAME_KEY_CATEGORIES = ("L", "M", "N")


def clean_multiline_text(text: object) -> str:
    if not isinstance(text, str):
        raise PydanticKnownError("string_type")
    if FORBIDDEN_CHARACTERS.search(text):
        raise PydanticCustomError("invalid_characters", "Text contains a control character")
    return INVISIBLE_CHARACTERS.sub("", text).replace("\r\n", "\n").strip()


def clean_single_line_text(text: object) -> str:
    return " ".join(clean_multiline_text(text).split())


def build_name_key(name: str) -> str:
    """Return `name` without case, spaces, punctuation, symbols or joiners, for comparison."""
    folded_name = unicodedata.normalize("NFKC", name).casefold()
    if folded_name.isalpha():
        return folded_name
    return "".join(
        character
        for character in folded_name
        if unicodedata.category(character).startswith(NAME_KEY_CATEGORIES)
    )


def require_letter_or_digit(name: str) -> str:
    if not build_name_key(name):
        raise PydanticCustomError("letter_required", "Name contains no letter or digit")
    return name


# Length limits apply to the cleaned text.
MultilineText = Annotated[str, BeforeValidator(clean_multiline_text)]
SingleLineText = Annotated[str, BeforeValidator(clean_single_line_text)]
Name = Annotated[SingleLineText, AfterValidator(require_letter_or_digit)]
