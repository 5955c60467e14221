"""Email addresses and sign-in codes."""

import hmac
import secrets
import unicodedata
from datetime import timedelta

from email_validator import EmailNotValidError, validate_email

from waychime.domain.accounts.errors import InvalidEmailError

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=15)
MAX_FAILED_ATTEMPT_COUNT = 5


def normalize_email(text: str) -> str:
    """Return the lower-case ASCII form of the address, which identifies an account."""
    # Category Cf holds the invisible direction marks that right-to-left keyboards insert.
    visible_text = "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )
    try:
        address = validate_email(visible_text, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise InvalidEmailError("email is not a valid address.") from error
    return str(address.ascii_email).lower()


def generate_code() -> str:
    """Digits exist on every keyboard and can be dictated in every language."""
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def normalize_code(text: str) -> str:
    """Return the digits in `text`, of any script, as ASCII digits."""
    return "".join(str(int(character)) for character in text if character.isdecimal())


def hash_code(secret_key: str, email: str, code: str) -> bytes:
    """The hash is keyed, because all codes can be enumerated against a plain one in seconds."""
    return hmac.digest(secret_key.encode(), f"sign-in-code:{email}:{code}".encode(), "sha256")
