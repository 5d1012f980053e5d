"""Access to Redis. It holds nothing durable, so no request depends on a write to it."""

import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, wait
from functools import cache

import structlog
from redis import Redis

REDIS_TIMEOUT_SECONDS = 1
MAX_WRITE_WAIT_SECONDS = 0.05
MAX_WRITE_AGE_SECONDS = 5

logger = structlog.get_logger()
# One thread keeps the writes in order, which video signalling needs.
_write_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="redis-writer")


@cache
def get_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
    )


def submit_redis_write(write: Callable[[], object]) -> None:
    """Run `write` on the writer thread, and wait at most `MAX_WRITE_WAIT_SECONDS` for it.

    A write that has not started within `MAX_WRITE_AGE_SECONDS` is dropped, which bounds the queue
    while Redis hangs.
    """
    deadline = time.monotonic() + MAX_WRITE_AGE_SECONDS

    def write_unless_expired() -> None:
        if time.monotonic() > deadline:
            logger.warning("redis_write_dropped")
            return
        try:
            write()
        except Exception:
            logger.exception("redis_write_failed")

    wait([_write_executor.submit(write_unless_expired)], timeout=MAX_WRITE_WAIT_SECONDS)
