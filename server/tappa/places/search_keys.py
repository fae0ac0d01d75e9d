"""Normalized forms under which place names and queries are compared."""

import re
import unicodedata

from tappa.core.text import build_name_key
from tappa.places.transliteration import romanize_text

DIGIT_PATTERN = re.compile(r"\d")
LATIN_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")

# Applied in order. Each removes one difference between romanizations of the same name.
PHONETIC_RULES = [
    (re.compile("ee|y$"), "i"),
    (re.compile("oo"), "u"),
    (re.compile("[ao]u"), "o"),
    (re.compile("ae|aya?(?=[^aeiou])"), "ai"),
    (re.compile("w"), "v"),
    (re.compile("z"), "j"),
    (re.compile("f"), "p"),
    (re.compile("q|c(?!c?h)"), "k"),
    (re.compile("ga(?:on|n?va?)$"), "gv"),
    (re.compile("(?<=[^aeiou])h"), ""),
    (re.compile(r"(.)(?=\1)"), ""),
    (re.compile("(?<=.)a"), ""),
]


def remove_latin_accents(text: str) -> str:
    """Keep the combining marks of Indian scripts, which are vowels and not accents."""
    decomposed_text = unicodedata.normalize("NFKD", text)
    return unicodedata.normalize("NFC", LATIN_ACCENT_PATTERN.sub("", decomposed_text))


def build_search_key(text: str) -> str:
    """Return the name key of `text` without Latin accents, and with digits as 0 to 9."""
    name_key = build_name_key(text)
    if name_key.isascii():
        return name_key
    return DIGIT_PATTERN.sub(lambda match: str(int(match[0])), remove_latin_accents(name_key))


def romanize_search_key(search_key: str) -> str:
    return search_key if search_key.isascii() else build_search_key(romanize_text(search_key))


def build_phonetic_key(search_key: str) -> str:
    """Return one key for the spellings of a name: "kotrud" for Kothrud, Kotrood and कोथरूड."""
    phonetic_key = romanize_search_key(search_key)
    for pattern, replacement in PHONETIC_RULES:
        phonetic_key = pattern.sub(replacement, phonetic_key)
    return phonetic_key
