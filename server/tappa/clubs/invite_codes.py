import re
import secrets

from tappa.core.text import build_name_key

# Omits 0, O, 1, I and L, which readers confuse.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8

INVITE_LINK_PATTERN = re.compile(r"/join/([\w-]+)", re.IGNORECASE)


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Return the stored form of a typed code, or of the last invite link in pasted text."""
    linked_codes = INVITE_LINK_PATTERN.findall(text)
    return build_name_key(linked_codes[-1] if linked_codes else text).upper()
