"""Work that must not block the request's own event loop."""

from collections.abc import Callable
from threading import Thread
from typing import TypeVar

import gevent
import structlog
from flask import current_app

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
    app_context = current_app.app_context()

    def run_in_context() -> None:
        try:
            with app_context:
                function()
        except Exception:
            logger.exception("background_thread_failed")

    Thread(target=run_in_context, daemon=True).start()
