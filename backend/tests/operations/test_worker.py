"""Runs the production worker as a process, with PostgreSQL as its broker and real SMTP."""

from datetime import UTC, datetime

from sqlalchemy import select, text

from dev.database import set_connections_allowed
from tests.accounts.waiting import TIMEOUT_S, wait_until
from waychime.application.accounts.delete_data import delete_expired_rows
from waychime.application.accounts.mail_outbox import add_pending_mail
from waychime.persistence.accounts import PendingMail

EMAIL = "walker@example.org"


def verify_mailed_code(client, smtp_server):
    wait_until(lambda: smtp_server.messages)
    return client.post("/auth/verify", json={"email": EMAIL, "code": smtp_server.read_code()})


def test_worker_killed_while_sending_only_delays_the_mail(client, smtp_server, start_worker):
    smtp_server.is_stalled = True
    smtp_server.start()
    client.post("/auth/request", json={"email": EMAIL})
    worker = start_worker("--beat")
    wait_until(lambda: smtp_server.recipient_count)

    worker.kill()
    smtp_server.is_stalled = False
    start_worker("--beat")

    assert verify_mailed_code(client, smtp_server).status_code == 200


def test_stopped_smtp_server_only_delays_the_mail(client, session, smtp_server, start_worker):
    start_worker("--beat")
    client.post("/auth/request", json={"email": EMAIL})
    wait_until(lambda: session.scalar(select(PendingMail.failed_attempt_count)))

    smtp_server.start()

    assert verify_mailed_code(client, smtp_server).status_code == 200


def test_sweep_resumes_after_a_database_outage(database_url, session, smtp_server, start_worker):
    smtp_server.start()
    worker = start_worker("--beat")
    # A mail without a task is sent by the sweep only.
    add_pending_mail(session, EMAIL, "en", datetime.now(UTC))
    wait_until(lambda: smtp_server.messages)
    set_connections_allowed(database_url, False)
    try:
        wait_until(lambda: "Couldn't apply scheduled task" in worker.read_log())
    finally:
        set_connections_allowed(database_url, True)

    add_pending_mail(session, "later@example.org", "en", datetime.now(UTC))

    assert wait_until(lambda: smtp_server.messages[-1]["to"] == "later@example.org")


def test_cleanup_deletes_consumed_broker_messages_only(client, session):
    client.post("/auth/request", json={"email": EMAIL})
    session.execute(text("UPDATE broker.kombu_message SET visible = false"))
    session.commit()
    client.post("/auth/request", json={"email": EMAIL})

    delete_expired_rows(session, datetime.now(UTC))

    assert session.scalars(text("SELECT visible FROM broker.kombu_message")).all() == [True]


def test_worker_refuses_to_start_without_public_url(start_worker):
    worker = start_worker(PUBLIC_URL="")

    assert worker.popen.wait(TIMEOUT_S) == 1
    assert "PUBLIC_URL must be" in worker.read_log()
