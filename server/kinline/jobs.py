"""The Celery application. A task runs in a Flask application context, as one transaction."""

import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from typing import TYPE_CHECKING, Any

import structlog
from celery import Celery, Task
from flask import Flask
from structlog.contextvars import bound_contextvars

from kinline.config import Config
from kinline.db import commit_transaction
from kinline.redis_client import REDIS_TIMEOUT_SECONDS

if TYPE_CHECKING:
    PeriodicTask = Task[[], None]

MAX_SEND_DELAY_SECONDS = 5

logger = structlog.get_logger()
_task_sender = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task-sender")


class _TransactionalTask(Task):  # type: ignore[type-arg]
    flask_app: Flask

    def __call__(self, *args: Any, **kwargs: Any) -> None:
        with self.flask_app.app_context(), bound_contextvars(task=self.name):
            self.run(*args, **kwargs)
            commit_transaction()


class _NonBlockingCelery(Celery):
    def send_task(self, *args: Any, **kwargs: Any) -> None:  # type: ignore[override]
        """A request must not wait for an unreachable broker: a sweep finds the work later."""
        deadline = time.monotonic() + MAX_SEND_DELAY_SECONDS
        send_task = partial(super().send_task, *args, **kwargs)
        _task_sender.submit(_send_before_deadline, send_task, deadline)


def _send_before_deadline(send_task: Callable[[], object], deadline: float) -> None:
    """Dropping a late task bounds the queue while Redis hangs."""
    if time.monotonic() > deadline:
        logger.warning("redis_write_dropped")
        return
    try:
        send_task()
    except Exception:
        logger.exception("redis_write_failed")


celery_app = _NonBlockingCelery("kinline", task_cls=_TransactionalTask)


def init_jobs(app: Flask, config: Config) -> None:
    _TransactionalTask.flask_app = app
    celery_app.conf.update(
        broker_url=config.redis_url,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            "global_keyprefix": config.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": 2,
            "max_retries": 0,
        },
        task_publish_retry=False,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        # Tasks wait on the network, and the per-channel sender limits are per process.
        worker_pool="threads",
        worker_concurrency=config.database_pool_size,
    )


def schedule_task(interval: timedelta) -> Callable[[Callable[[], None]], "PeriodicTask"]:
    """Declare a task that beat queues every `interval`. The task must be safe to run twice."""

    def register_task(function: Callable[[], None]) -> "PeriodicTask":
        task = celery_app.task(function)
        celery_app.conf.beat_schedule[task.name] = {
            "task": task.name,
            "schedule": interval,
            # Runs that were queued while no worker was up are dropped, not replayed.
            "options": {"expires": interval.total_seconds()},
        }
        return task

    return register_task
