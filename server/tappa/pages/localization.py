"""The text of the pages in each language, and the choice between the languages."""

import re
import tomllib
from pathlib import Path
from typing import Any

Catalog = dict[str, Any]

DEFAULT_LANGUAGE = "en"
CATALOGS: dict[str, Catalog] = {
    path.stem: tomllib.loads(path.read_text(encoding="utf-8"))
    for path in Path(__file__).with_name("locales").glob("*.toml")
}

# Captures "hi" and "0.8" from the Accept-Language entry "hi-in;q=0.8".
LANGUAGE_RANGE = re.compile(r"([a-z]+)[\w-]*(?:\s*;\s*q=([01](?:\.[0-9]+)?))?")


def select_language(accept_language: str) -> str:
    """Return the first language with a catalog and the highest weight in the header."""
    entries = LANGUAGE_RANGE.findall(accept_language.lower())
    candidates = [(DEFAULT_LANGUAGE, "0"), *(entry for entry in entries if entry[0] in CATALOGS)]
    language, _weight = max(candidates, key=lambda entry: float(entry[1] or 1))
    return str(language)
