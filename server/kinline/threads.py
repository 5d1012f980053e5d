"""Work that must not block the request's own event loop."""

import time
from collections.abc import Callable
from threading import Thread
from typing import TypeVar

import gevent
import structlog
from flask import Flask, current_app
from flask.ctx import AppContext

from kinline.db import commit_transaction

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


def run_in_native_thread(function: Callable[[], ResultT]) -> ResultT:
    """Run CPU-bound `function` in gevent's thread pool, so other requests keep being served."""

    # gevent prints every exception that escapes a pooled function, so return it instead.
    def capture_result() -> ResultT | Exception:
        try:
            return function()
        except Exception as error:
            return error

    result = gevent.get_hub().threadpool.apply(capture_result)
    if isinstance(result, Exception):
        raise result
    return result


def start_background_thread(function: Callable[[], None]) -> None:
    """Run `function` in its own application context without waiting for it."""
    Thread(target=_run_in_context, args=(current_app.app_context(), function), daemon=True).start()


def start_periodic_thread(app: Flask, function: Callable[[], None], interval_seconds: int) -> None:
    """Run `function` as one transaction every `interval_seconds`, until the process ends."""

    def run_periodically() -> None:
        while True:
            _run_in_context(app.app_context(), function)
            time.sleep(interval_seconds)

    Thread(target=run_periodically, daemon=True).start()


def _run_in_context(app_context: AppContext, function: Callable[[], None]) -> None:
    try:
        with app_context:
            function()
            commit_transaction()
    except Exception:
        logger.exception("background_thread_failed")
