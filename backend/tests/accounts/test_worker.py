"""Runs the production worker as a process, with PostgreSQL as its broker and real SMTP."""

import os
import signal
import subprocess
import sys
from datetime import UTC, datetime

import pytest
from sqlalchemy import select, text

from dev.environment import BACKEND_DIRECTORY
from tests.accounts.waiting import wait_until
from waychime.application.accounts.delete_data import delete_expired_rows
from waychime.persistence.accounts import PendingMail

EMAIL = "walker@example.org"
WORKER_COMMAND = [sys.executable, "-m", "celery", "--app", "waychime.worker", "worker", "--beat"]


def kill_worker(process):
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@pytest.fixture
def start_worker(app, environment, smtp_server):
    processes = []
    variables = {
        **environment,
        **smtp_server.environment,
        "PUBLIC_URL": "https://api.example.org",
        # Overrides a value in backend/.env.
        "REDIS_URL": "",
    }

    def start_worker():
        command = [*WORKER_COMMAND, "--concurrency", "1"]
        processes.append(
            subprocess.Popen(command, cwd=BACKEND_DIRECTORY, env=variables, start_new_session=True)
        )
        return processes[-1]

    yield start_worker
    for process in processes:
        kill_worker(process)


def verify_mailed_code(client, smtp_server):
    wait_until(lambda: smtp_server.messages)
    return client.post("/auth/verify", json={"email": EMAIL, "code": smtp_server.read_code()})


def test_worker_killed_while_sending_only_delays_the_mail(client, smtp_server, start_worker):
    smtp_server.is_stalled = True
    smtp_server.start()
    client.post("/auth/request", json={"email": EMAIL})
    worker = start_worker()
    wait_until(lambda: smtp_server.recipient_count)

    kill_worker(worker)
    smtp_server.is_stalled = False
    start_worker()

    assert verify_mailed_code(client, smtp_server).status_code == 200


def test_stopped_smtp_server_only_delays_the_mail(client, session, smtp_server, start_worker):
    start_worker()
    client.post("/auth/request", json={"email": EMAIL})
    wait_until(lambda: session.scalar(select(PendingMail.failed_attempt_count)))

    smtp_server.start()

    assert verify_mailed_code(client, smtp_server).status_code == 200


def test_cleanup_deletes_consumed_broker_messages_only(client, session):
    client.post("/auth/request", json={"email": EMAIL})
    session.execute(text("UPDATE broker.kombu_message SET visible = false"))
    session.commit()
    client.post("/auth/request", json={"email": EMAIL})

    delete_expired_rows(session, datetime.now(UTC))

    assert session.scalars(text("SELECT visible FROM broker.kombu_message")).all() == [True]


def test_worker_refuses_to_start_without_public_url(environment):
    variables = {**environment, "PUBLIC_URL": ""}

    result = subprocess.run(
        WORKER_COMMAND, cwd=BACKEND_DIRECTORY, env=variables, capture_output=True, timeout=90
    )

    assert result.returncode == 1
    assert b"PUBLIC_URL must be" in result.stderr
