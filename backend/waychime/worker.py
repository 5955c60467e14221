"""The Celery entry point: celery --app waychime.worker worker --beat."""

import logging.config
import os
from typing import Any
from urllib.parse import urlsplit

from celery.signals import setup_logging
from dotenv import load_dotenv

from waychime.app import create_app
from waychime.config import ConfigurationError, load_config
from waychime.log_format import LOGGING_CONFIG


def configure_logging(**kwargs: Any) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)


def read_public_url() -> str:
    """The mailed link must not come from a request's Host header, which the requester controls."""
    public_url = os.environ.get("PUBLIC_URL", "").strip().rstrip("/")
    parts = urlsplit(public_url)
    if parts.scheme not in ("http", "https") or not parts.hostname:
        raise ConfigurationError("PUBLIC_URL must be the API's address, as in https://HOST.")
    return public_url


load_dotenv()
setup_logging.connect(configure_logging)
flask_app = create_app({**load_config(os.environ), "PUBLIC_URL": read_public_url()})
celery = flask_app.extensions["celery"]
