"""Defaults that let every development process start without a .env file."""

import os
import secrets
from pathlib import Path

from dotenv import dotenv_values, load_dotenv

BACKEND_DIRECTORY = Path(__file__).parents[1]
SECRET_KEY_PATH = BACKEND_DIRECTORY / ".dev-secret-key"
DEFAULT_TEST_DATABASE_URL = "postgresql://localhost/waychime_test"

_DEFAULTS = {
    # Not 5000, which macOS's AirPlay receiver occupies.
    "PORT": "8000",
    "DATABASE_URL": "postgresql://localhost/waychime_dev",
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_PORT": "1025",
    "MAIL_SECURITY": "none",
}


def load_dev_environment() -> None:
    """Fill os.environ from backend/.env, then from the development defaults."""
    load_dotenv(BACKEND_DIRECTORY / ".env")
    for name, value in {**_DEFAULTS, "SECRET_KEY": _load_secret_key()}.items():
        os.environ[name] = os.environ.get(name) or value


def get_test_database_url() -> str:
    variables = {**dotenv_values(BACKEND_DIRECTORY / ".env"), **os.environ}
    return variables.get("TEST_DATABASE_URL") or DEFAULT_TEST_DATABASE_URL


def _load_secret_key() -> str:
    """The API listens on the LAN, so its key is random. The file keeps sessions across restarts."""
    if not SECRET_KEY_PATH.exists():
        SECRET_KEY_PATH.write_text(secrets.token_hex())
    return SECRET_KEY_PATH.read_text()
