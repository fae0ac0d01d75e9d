"""Converts Indian scripts to the spelling that English place names use."""

import re
import unicodedata

from indic_transliteration import sanscript

# Each is both a sanscript scheme and the first word of its characters' Unicode names.
INDIAN_SCRIPTS = (
    sanscript.BENGALI,
    sanscript.DEVANAGARI,
    sanscript.GUJARATI,
    sanscript.GURMUKHI,
    sanscript.KANNADA,
    sanscript.MALAYALAM,
    sanscript.ORIYA,
    sanscript.TAMIL,
    sanscript.TELUGU,
)

# (pattern, replacement) pairs, applied in order to ISO 15919 text.
COMMON_SPELLING_RULES = [("(?:ṁ|m̐)(?=[^pbm])", "n"), ("r̥", "ri"), ("ṛ(?!h)", "d"), ("c", "ch")]
SCRIPT_SPELLING_RULES = {
    sanscript.BENGALI: [("v", "b")],
    # Tamil has one letter for k and g, and so on. It is voiceless when initial or doubled.
    sanscript.TAMIL: [
        ("^gh|ghgh", "k"),
        ("jh", "c"),
        ("ḍhḍh", "t"),
        ("^dh|dhdh", "th"),
        ("^bh|bhbh", "p"),
    ],
}


def detect_indian_script(text: str) -> str | None:
    scripts = (unicodedata.name(character, "").partition(" ")[0].lower() for character in text)
    return next((script for script in scripts if script in INDIAN_SCRIPTS), None)


def romanize_text(text: str) -> str:
    script = detect_indian_script(text)
    if script is None:
        return text

    latin_text: str = sanscript.transliterate(text, script, sanscript.ISO)
    for pattern, replacement in SCRIPT_SPELLING_RULES.get(script, []) + COMMON_SPELLING_RULES:
        latin_text = re.sub(pattern, replacement, latin_text)
    return latin_text
