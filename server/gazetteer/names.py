"""Cleans and classifies the names in the sources."""

import re

from tappa.places.search_keys import build_search_key, remove_latin_accents
from tappa.places.transliteration import detect_indian_script

NOISE_PATTERN = re.compile(r"[(\[][^)\]]*[)\]]?|,.*|[_?`]")
# B.O, SO, G.P.O. and their variants, such as NDTSO: a non-delivery town sub office.
OFFICE_SUFFIX_PATTERN = re.compile(
    r"(?i:[\s.-]+(?:GDS|N?DT?|ED?|T|L)?\s?(?:G\.?\s?P|H\.?P|[BSHP])\.?\s?O(?![a-z]).*)"
    r"|(?i: (?:(?:head |sub )?post office|MDG|MDO)\b.*)"
    r"|(?<=[a-z])(?:GDS|N?DT?|ED?)?[BSH]\.?O\b.*"
)
SECTOR_PATTERN = re.compile(r"\bsec(?:t|tor)?[\s.-]*0?(?=\d)", re.IGNORECASE)
WORD_START_PATTERN = re.compile(r"(?<![^\s.])[a-z]")
INSTITUTION_PATTERN = re.compile(
    r"\b(?:college|university|institute|school|vidyalaya|vidyapeeth|academy|campus|polytechnic"
    r"|factory|mills?|refinery|colliery|project|plant|works|press"
    r"|courts?|kutchery|kty|secretariat|sachivalaya?|mantralaya|collectorate|assembly|parliament"
    r"|sabha|soudha|bha[vw]an|office|offices|building|buildings|house|hotel|bank|jail|exchange"
    r"|hospital|airport|aerodrome|station|rs|stand|ndc|idc|delivery)\b",
    re.IGNORECASE,
)
ADDRESS_PATTERN = re.compile(r"\d|\b(?:road|rd|street|marg|market)\b", re.IGNORECASE)
INITIALS_PATTERN = re.compile(r"\b(?:[a-z]|[^aeiouy\W]+)\b", re.IGNORECASE)
LATIN_ALIAS_PATTERN = re.compile(r"[A-Z][a-z]+(?:[ .-]+[A-Z][a-z]+)*")
MIN_LATIN_ALIAS_LENGTH = 4
MAX_ALIAS_WORD_COUNT = 3


def clean_name(source_name: str) -> str:
    """Return "Indiranagar" for "Indiranagar S.O (Bengaluru)"."""
    words = NOISE_PATTERN.sub(" ", remove_latin_accents(source_name)).split()
    name = OFFICE_SUFFIX_PATTERN.sub("", " ".join(words)).strip(" .-)")
    name = SECTOR_PATTERN.sub("Sector ", name.title() if name.isupper() else name)
    return WORD_START_PATTERN.sub(lambda match: match[0].upper(), name)


def format_region_name(source_name: str) -> str:
    return source_name.title().replace(" And ", " and ").removeprefix("The ")


def is_institution_name(name: str) -> bool:
    return INSTITUTION_PATTERN.search(name) is not None


def is_address_name(name: str) -> bool:
    """Return whether name has a number, initials or a street word, as in "M G Road"."""
    return any(pattern.search(name) for pattern in (ADDRESS_PATTERN, INITIALS_PATTERN))


def select_aliases(name: str, alternate_names: tuple[str, ...]) -> tuple[str, ...]:
    """Return the alternate_names in Latin or an Indian script, one per search key."""
    aliases_by_key = {
        build_search_key(alias): alias
        for alias in map(remove_latin_accents, alternate_names)
        if _is_usable_alias(alias)
    }
    aliases_by_key.pop(build_search_key(name), None)
    return tuple(aliases_by_key.values())


def _is_usable_alias(alias: str) -> bool:
    if len(alias.split()) > MAX_ALIAS_WORD_COUNT:
        return False
    if detect_indian_script(alias) is not None:
        return True
    # GeoNames writes airport codes in upper case and machine transliterations in lower case.
    return len(alias) >= MIN_LATIN_ALIAS_LENGTH and LATIN_ALIAS_PATTERN.fullmatch(alias) is not None
