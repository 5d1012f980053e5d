"""The Celery application. A task runs in a Flask application context, as one transaction."""

from collections.abc import Callable
from datetime import timedelta
from typing import TYPE_CHECKING, Any

from celery import Celery, Task
from flask import Flask

from kinline.config import Config
from kinline.db import commit_transaction

if TYPE_CHECKING:
    PeriodicTask = Task[[], None]


class _TransactionalTask(Task):  # type: ignore[type-arg]
    flask_app: Flask

    def __call__(self, *args: Any, **kwargs: Any) -> None:
        with self.flask_app.app_context():
            self.run(*args, **kwargs)
            commit_transaction()


celery_app = Celery("kinline", task_cls=_TransactionalTask)


def init_jobs(app: Flask, config: Config) -> None:
    _TransactionalTask.flask_app = app
    celery_app.conf.update(
        broker_url=config.redis_url,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        # A request must not wait for an unreachable broker: a sweep finds the work later.
        broker_transport_options={
            "global_keyprefix": config.redis_key_prefix,
            "socket_connect_timeout": 1,
            "socket_timeout": 2,
            "max_retries": 0,
        },
        task_publish_retry=False,
        task_ignore_result=True,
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
