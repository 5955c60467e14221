"""Translates environment variables into Flask configuration."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from waychime.json_codec import decode_json, encode_json

MIN_SECRET_KEY_LENGTH = 32
MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
DATABASE_CONNECT_TIMEOUT_S = 3
# A database host that stops acknowledging packets would otherwise hold requests for 15 minutes.
DATABASE_NETWORK_TIMEOUT_MS = 30_000
DATABASE_POOL_SIZE = 10
DATABASE_POOL_TIMEOUT_S = 10
MAX_CONCURRENT_ROUTE_COUNT = 4
TILE_BIND_KEY = "tiles"
RATE_LIMIT_STORAGE_TIMEOUT_S = 1
DEFAULT_MAIL_PORT = 587
MAIL_SECURITY_MODES = ("starttls", "tls", "none")


class ConfigurationError(SystemExit):
    """An environment variable is missing or invalid. Uncaught, it exits with one line."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the Flask configuration. An empty variable counts as unset."""
    variables = {name: value.strip() for name, value in environment.items() if value.strip()}
    redis_url = variables.get("REDIS_URL")
    return {
        "SECRET_KEY": _read_secret_key(variables),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "TRUSTED_PROXY_COUNT": _read_integer(variables, "TRUSTED_PROXY_COUNT", default=0),
        "REDIS_URL": redis_url,
        "RATELIMIT_ENABLED": True,
        "RATELIMIT_STORAGE_URI": redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": {"socket_timeout": RATE_LIMIT_STORAGE_TIMEOUT_S},
        # None admits the server's own origin only.
        "SOCKETIO_ALLOWED_ORIGINS": None,
        **_read_database_config(variables),
        **_read_mail_config(variables),
        **_read_vision_model_config(variables),
    }


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver for a postgresql:// or postgres:// address."""
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        url = None
    if url is None or url.get_backend_name() not in ("postgresql", "postgres"):
        raise ConfigurationError("DATABASE_URL must have the form postgresql://HOST/DATABASE.")
    return url.set(drivername="postgresql+psycopg")


def _read_database_config(variables: Mapping[str, str]) -> dict[str, Any]:
    url = parse_database_url(_read_required(variables, "DATABASE_URL"))
    engine_options = {
        "connect_args": {
            "connect_timeout": DATABASE_CONNECT_TIMEOUT_S,
            "tcp_user_timeout": DATABASE_NETWORK_TIMEOUT_MS,
        },
        "hide_parameters": True,
        "max_overflow": 0,
        "pool_timeout": DATABASE_POOL_TIMEOUT_S,
    }
    return {
        "SQLALCHEMY_DATABASE_URI": url.render_as_string(hide_password=False),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            **engine_options,
            "json_serializer": encode_json,
            "json_deserializer": decode_json,
            "pool_pre_ping": True,
            "pool_size": DATABASE_POOL_SIZE,
        },
        "SQLALCHEMY_BINDS": {
            # Without BEGIN, ROLLBACK and a ping, a tile query is one round trip instead of four.
            TILE_BIND_KEY: {
                **engine_options,
                "url": url,
                "isolation_level": "AUTOCOMMIT",
                "skip_autocommit_rollback": True,
                "pool_size": MAX_CONCURRENT_ROUTE_COUNT,
            }
        },
    }


def _read_mail_config(variables: Mapping[str, str]) -> dict[str, Any]:
    security = variables.get("MAIL_SECURITY", "starttls").lower()
    if security not in MAIL_SECURITY_MODES:
        raise ConfigurationError(f"MAIL_SECURITY must be one of {', '.join(MAIL_SECURITY_MODES)}.")
    return {
        "MAIL_SERVER": variables.get("MAIL_SERVER", "localhost"),
        "MAIL_PORT": _read_integer(variables, "MAIL_PORT", default=DEFAULT_MAIL_PORT),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": variables.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": variables.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": variables.get(
            "MAIL_DEFAULT_SENDER", "Waychime <no-reply@localhost>"
        ),
    }


def _read_vision_model_config(variables: Mapping[str, str]) -> dict[str, Any]:
    url = variables.get("VISION_MODEL_URL")
    return {
        "VISION_MODEL_URL": url,
        "VISION_MODEL_NAME": _read_required(variables, "VISION_MODEL_NAME") if url else None,
        "VISION_MODEL_API_KEY": variables.get("VISION_MODEL_API_KEY"),
    }


def _read_secret_key(variables: Mapping[str, str]) -> str:
    secret_key = _read_required(variables, "SECRET_KEY")
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(
            f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters."
        )
    return secret_key


def _read_required(variables: Mapping[str, str], name: str) -> str:
    if name not in variables:
        raise ConfigurationError(f"{name} is not set; see backend/.env.example.")
    return variables[name]


def _read_integer(variables: Mapping[str, str], name: str, default: int) -> int:
    value = variables.get(name, str(default))
    if not value.isdecimal():
        raise ConfigurationError(f"{name} must be a non-negative integer, not {value!r}.")
    return int(value)
