"""Finds the PIN code and the names in a query, which may be written like a postal address."""

import re

from tappa.places.search_keys import build_search_key

PIN_CODE_LENGTH = 6
PIN_CODE_PATTERN = re.compile(r"(?<!\d)\d{3}[ -]?\d{3}(?!\d)")
WORD_SEPARATOR_PATTERN = re.compile(r"[\s,(-]+")

# These words describe a name and are not part of it. Those of the first line also end many names.
STOP_WORD_PATTERN = re.compile(
    r"^(?:gram|gaon|ग्राम|गाँव|गांव) "
    r"|(?<!\S)(?:village|vill|vpo|post|tehsil|taluka|district|distt?|[jz]ila|near|cricket|ground"
    r"|पोस्ट|तहसील|जिला|ज़िला)(?!\S)"
    r"| india$"
)
STATE_KEYS_BY_ABBREVIATION = {
    "ap": "andhrapradesh",
    "hp": "himachalpradesh",
    "jk": "jammuandkashmir",
    "mh": "maharashtra",
    "mp": "madhyapradesh",
    "tn": "tamilnadu",
    "uk": "uttarakhand",
    "up": "uttarpradesh",
    "wb": "westbengal",
}


def find_pin_code(text: str) -> str | None:
    key = build_search_key(text)
    if key.isdecimal() and len(key) == PIN_CODE_LENGTH:
        return key
    pin_match = PIN_CODE_PATTERN.search(text)
    return build_search_key(pin_match[0]) if pin_match else None


def split_into_keys(text: str) -> list[str]:
    """Return the search key of each word, without stop words unless `text` has no others."""
    keys = [key for key in map(build_search_key, WORD_SEPARATOR_PATTERN.split(text)) if key]
    keys = STOP_WORD_PATTERN.sub("", " ".join(keys)).split() or keys
    if len(keys) > 1:
        keys[-1] = STATE_KEYS_BY_ABBREVIATION.get(keys[-1], keys[-1])
    return keys
