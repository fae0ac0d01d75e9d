import hashlib
import hmac

from pydantic import SecretStr


def compute_keyed_hash(value: str, secret_key: SecretStr) -> str:
    """Hash a guessable value, such as a code, a phone number or an IP address."""
    return hmac.new(secret_key.get_secret_value().encode(), value.encode(), "sha256").hexdigest()


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
