"""Composes the sign-in mail and sends it by SMTP."""

import smtplib
import ssl
from datetime import UTC, datetime
from urllib.parse import urlencode

from flask import current_app, render_template
from flask_mail import Connection, Mail, Message
from sqlalchemy.orm import Session

from waychime.application.accounts.mail_outbox import RecipientRejectedError
from waychime.application.accounts.sign_in import issue_code
from waychime.domain.accounts.credentials import CODE_LENGTH
from waychime.persistence.database import db
from waychime.presentation.accounts.sign_in_texts import get_template_context

SMTP_TIMEOUT_S = 15
# 550 also means "relaying denied", a server misconfiguration that an operator can still fix.
_REJECTED_ADDRESS_PREFIX = b"5.1."


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = (config["MAIL_SERVER"], config["MAIL_PORT"])
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_S, context=context)
            if config["MAIL_USE_SSL"]
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_S)
        )
        if config["MAIL_USE_TLS"]:
            host.starttls(context=context)
        if config["MAIL_USERNAME"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"] or "")
        return host


def send_sign_in_mail(email: str, language: str) -> None:
    mail = Mail(current_app)
    with VerifiedConnection(mail) as connection:
        # The caller's transaction stays open, and the code must be valid before the mail arrives.
        with Session(db.engine) as session:
            code = issue_code(session, current_app.config["SECRET_KEY"], email, datetime.now(UTC))
        try:
            connection.send(_compose_message(email, language, code))
        except smtplib.SMTPRecipientsRefused as error:
            _, reply = error.recipients[email]
            if reply.startswith(_REJECTED_ADDRESS_PREFIX):
                raise RecipientRejectedError from error
            raise


def _compose_message(email: str, language: str, code: str) -> Message:
    fragment = urlencode({"email": email, "code": code})
    context = {
        **get_template_context(language),
        "link": f"{current_app.config['PUBLIC_URL']}/auth/link?language={language}#{fragment}",
        "code": f"{code[: CODE_LENGTH // 2]} {code[CODE_LENGTH // 2 :]}",
    }
    return Message(
        subject=context["texts"]["subject"],
        recipients=[email],
        body=render_template("sign_in_mail.txt", **context),
        html=render_template("sign_in_mail.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated", "Content-Language": language},
    )
