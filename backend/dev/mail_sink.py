"""A local SMTP server that prints each mail and delivers none.

GET /messages?to=ADDRESS on MAIL_HTTP_PORT returns the mails as JSON, oldest first. They hold
sign-in codes, so both servers listen on the loopback interface only.
"""

import logging
import os
from collections import deque
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope
from flask import Flask, request
from flask_cors import CORS
from werkzeug.serving import make_server

from dev.environment import load_dev_environment

HOST = "127.0.0.1"
DEFAULT_HTTP_PORT = 8025
MAX_MESSAGE_COUNT = 1000


class MailSink:
    """An aiosmtpd handler."""

    def __init__(self) -> None:
        self.messages: deque[dict[str, str]] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, server: Any, session: Any, envelope: Envelope) -> str:  # noqa: N802
        parsed = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        message = {
            "to": ", ".join(envelope.rcpt_tos),
            "subject": str(parsed["Subject"]),
            "text": _read_body(parsed, "plain"),
            "html": _read_body(parsed, "html"),
        }
        self.messages.append(message)
        print("\nMail to {to}: {subject}\n{text}\n".format(**message), flush=True)
        return "250 OK"


def _read_body(message: EmailMessage, subtype: str) -> str:
    body = message.get_body([subtype])
    return str(body.get_content()).replace("\r\n", "\n") if body else ""


def create_inbox_app(sink: MailSink) -> Flask:
    app = Flask(__name__)
    # Refuses other names for this address, with which a web page could read the inbox.
    app.config["TRUSTED_HOSTS"] = ["localhost", HOST]
    CORS(app, origins=[rf"^http://{host}:\d+$" for host in ("localhost", r"127\.0\.0\.1")])

    @app.get("/")
    @app.get("/messages")
    def list_messages() -> list[dict[str, str]]:
        recipient = request.args.get("to")
        return [message for message in list(sink.messages) if recipient in (None, message["to"])]

    return app


def main() -> None:
    load_dev_environment()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    sink = MailSink()
    Controller(sink, hostname=HOST, port=int(os.environ["MAIL_PORT"])).start()
    http_port = int(os.environ.get("MAIL_HTTP_PORT") or DEFAULT_HTTP_PORT)
    print(f"Sign-in mail is printed here and served at http://{HOST}:{http_port}/messages")
    make_server(HOST, http_port, create_inbox_app(sink), threaded=True).serve_forever()


if __name__ == "__main__":
    main()
