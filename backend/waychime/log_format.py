"""Log formatting that keeps coordinates, sign-in codes and tokens out of every log."""

import logging
import re
import traceback
from typing import Any

_QUERY_STRING = re.compile(r"\?\S+")


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages.

    A message can quote user data: PostgreSQL's errors repeat the offending value even when
    SQLAlchemy hides the parameters. The exception types and stack frames are kept.
    """

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        return _QUERY_STRING.sub("?[redacted]", super().formatMessage(record))

    def formatException(self, ei: Any) -> str:  # noqa: N802
        sections = []
        summary: traceback.TracebackException | None = traceback.TracebackException(*ei)
        error: BaseException | None = ei[1]
        while summary is not None and error is not None:
            error_name = f"{type(error).__module__}.{type(error).__qualname__}"
            sections.append(f"{error_name}\n{''.join(summary.stack.format()).rstrip()}")
            summary, error = summary.__cause__, error.__cause__
        return "\nCaused by ".join(sections)


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "format": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "WARNING", "handlers": ["console"]},
    "loggers": {
        "waychime": {"level": "INFO"},
        "gunicorn.access": {"level": "INFO", "propagate": True},
        "gunicorn.error": {"level": "INFO", "propagate": True},
        # Without a level, these two add a handler of their own, which does not redact.
        "engineio.server": {"level": "ERROR"},
        "socketio.server": {"level": "ERROR"},
    },
}
