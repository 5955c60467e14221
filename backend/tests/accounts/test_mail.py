import re
import ssl
import subprocess
from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qs, urlsplit

import pytest
from sqlalchemy import select

from dev.mail_sink import create_inbox_app
from waychime.application.accounts.mail_outbox import get_retry_delay, list_due_mail_ids
from waychime.domain.languages import LANGUAGES
from waychime.persistence.accounts import PendingMail
from waychime.presentation.accounts import jobs, sign_in_mail
from waychime.presentation.accounts.sign_in_texts import get_template_context

EMAIL = "walker+o'hara@example.org"


@pytest.fixture
def environment(environment, smtp_server):
    return {**environment, **smtp_server.environment}


@pytest.fixture
def send_mail(app, client, session):
    """Requests a code and runs the mail task in this process."""
    app.config.update(PUBLIC_URL="https://api.example.org", MAIL_SUPPRESS_SEND=False)

    def send_mail(language="en"):
        client.post("/auth/request", json={"email": EMAIL, "language": language})
        [mail_id] = list_due_mail_ids(session, datetime.now(UTC))
        with app.app_context():
            jobs.send_mail(str(mail_id))

    return send_mail


def list_failed_attempt_counts(session):
    return session.scalars(select(PendingMail.failed_attempt_count)).all()


def read_link(smtp_server):
    return urlsplit(re.search(r"https://\S+", smtp_server.messages[-1]["text"]).group())


@pytest.mark.parametrize("language", LANGUAGES)
def test_mail_is_in_the_requested_language(smtp_server, send_mail, language):
    smtp_server.start()

    send_mail(language)

    texts = get_template_context(language)["texts"]
    [message] = smtp_server.messages
    assert (message["to"], message["subject"]) == (EMAIL, texts["subject"])
    assert texts["validity"] in message["text"]
    assert f'lang="{language}"' in message["html"]


def test_every_text_is_translated_into_every_language():
    all_texts = [get_template_context(language)["texts"] for language in LANGUAGES]

    for key in all_texts[0]:
        assert len({texts[key] for texts in all_texts}) == len(LANGUAGES)


def test_link_carries_the_code_only_in_its_fragment(smtp_server, send_mail):
    smtp_server.start()

    send_mail("de")

    link = read_link(smtp_server)
    assert (link.netloc, link.path, link.query) == ("api.example.org", "/auth/link", "language=de")
    code = smtp_server.read_code().replace(" ", "")
    assert parse_qs(link.fragment) == {"email": [EMAIL], "code": [code]}


def test_link_scanner_does_not_consume_the_code(client, smtp_server, send_mail):
    smtp_server.start()
    send_mail()
    link = read_link(smtp_server)

    page = client.get(f"{link.path}?{link.query}&{link.fragment}")

    assert "waychime://sign-in" in page.text
    verification = {"email": EMAIL, "code": smtp_server.read_code()}
    assert client.post("/auth/verify", json=verification).status_code == 200


@pytest.mark.parametrize(
    ("reply", "expected_attempt_counts"),
    [("450 4.2.0 Greylisted", [1]), ("550 5.7.1 Relaying denied", [1]), ("550 5.1.1 Unknown", [])],
)
def test_only_an_unknown_recipient_ends_the_retries(
    session, smtp_server, send_mail, reply, expected_attempt_counts
):
    smtp_server.recipient_reply = reply
    smtp_server.start()

    send_mail()

    assert list_failed_attempt_counts(session) == expected_attempt_counts


def test_stalled_smtp_server_times_out(monkeypatch, session, smtp_server, send_mail):
    monkeypatch.setattr(sign_in_mail, "SMTP_TIMEOUT_S", 0.2)
    smtp_server.is_stalled = True
    smtp_server.start()

    send_mail()

    assert list_failed_attempt_counts(session) == [1]


@pytest.mark.parametrize(("is_trusted", "expected_mail_count"), [(True, 1), (False, 0)])
def test_starttls_requires_a_trusted_certificate(
    app, monkeypatch, tmp_path, smtp_server, send_mail, is_trusted, expected_mail_count
):
    command = "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    identity = "-subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    subprocess.run(f"{command} {identity}".split(), cwd=tmp_path, check=True, capture_output=True)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    smtp_server.start(tls_context=context)
    app.config["MAIL_USE_TLS"] = True
    if is_trusted:
        monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))

    send_mail()

    assert len(smtp_server.messages) == expected_mail_count


def test_retry_delay_doubles_up_to_5_minutes():
    delays = [get_retry_delay(failed_attempt_count) for failed_attempt_count in (0, 1, 2, 300)]

    assert delays == [timedelta(seconds=seconds) for seconds in (2, 4, 8, 300)]


def test_inbox_filters_by_recipient(smtp_server, send_mail):
    smtp_server.start()
    send_mail()
    inbox = create_inbox_app(smtp_server).test_client()

    assert len(inbox.get("/messages", query_string={"to": EMAIL}).json) == 1
    assert inbox.get("/messages", query_string={"to": "other@example.org"}).json == []
