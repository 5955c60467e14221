"""Celery's configuration, tasks and schedule."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from celery import Celery, Task
from celery.beat import ScheduleEntry, Scheduler
from flask import Flask, current_app
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import SQLAlchemyError

from waychime.application.accounts.delete_data import delete_expired_rows
from waychime.application.accounts.mail_outbox import list_due_mail_ids, send_pending_mail
from waychime.persistence.broker import BROKER_SCHEMA
from waychime.persistence.database import db
from waychime.presentation.accounts.sign_in_mail import send_sign_in_mail

SWEEP_INTERVAL_S = 5
CLEANUP_INTERVAL_S = 300
REDIS_TIMEOUT_S = 3


class ReconnectingScheduler(Scheduler):
    """Publishes each task on a new connection.

    Scheduler's own producer stays disconnected after one failed publish, which would stop every
    periodic task until a restart. Celery's default, PersistentScheduler, also writes a state file.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Any = None) -> None:
        super().apply_entry(entry, producer=None)


def send_mail(mail_id: str) -> None:
    send_pending_mail(db.session(), UUID(mail_id), send_sign_in_mail, datetime.now(UTC))


def sweep_outbox() -> None:
    """Enqueue the mails whose retry is due or whose task was lost."""
    for mail_id in list_due_mail_ids(db.session(), datetime.now(UTC)):
        enqueue_mail(mail_id)


def clean_database() -> None:
    delete_expired_rows(db.session(), datetime.now(UTC))


def enqueue_mail(mail_id: UUID) -> None:
    task = current_app.extensions["celery"].tasks[send_mail.__name__]
    try:
        # An expired task is replaced by the next sweep, so duplicates cannot accumulate.
        task.apply_async([str(mail_id)], expires=2 * SWEEP_INTERVAL_S, retry=False)
    except (BrokerError, SQLAlchemyError):
        current_app.logger.warning("The broker is unavailable; mail %s awaits the sweep.", mail_id)


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        **_build_broker_config(app),
        broker_connection_max_retries=None,
        # A pooled connection can stay unusable after an outage of the broker.
        broker_pool_limit=None,
        task_ignore_result=True,
        # Remote control needs fanout exchanges, which the PostgreSQL transport lacks.
        worker_enable_remote_control=False,
        beat_scheduler=ReconnectingScheduler,
        beat_schedule={
            job.__name__: {"task": job.__name__, "schedule": interval_s}
            for job, interval_s in (
                (sweep_outbox, SWEEP_INTERVAL_S),
                (clean_database, CLEANUP_INTERVAL_S),
            )
        },
    )
    for job in (send_mail, sweep_outbox, clean_database):
        celery.task(job, name=job.__name__, shared=False)
    app.extensions["celery"] = celery


def _build_broker_config(app: Flask) -> dict[str, Any]:
    if app.config["REDIS_URL"]:
        return {
            "broker_url": app.config["REDIS_URL"],
            "broker_transport_options": {
                "max_retries": 0,
                "socket_connect_timeout": REDIS_TIMEOUT_S,
            },
        }
    return {
        "broker_url": f"sqla+{app.config['SQLALCHEMY_DATABASE_URI']}",
        # Kombu passes these options to create_engine().
        "broker_transport_options": {
            **app.config["SQLALCHEMY_ENGINE_OPTIONS"],
            "execution_options": {"schema_translate_map": {None: BROKER_SCHEMA}},
        },
    }
