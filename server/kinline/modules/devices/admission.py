"""Keeps database connections free for calls and caregivers when every phone reconnects at once."""

from flask import g, request
from gevent.lock import BoundedSemaphore

from kinline.errors import ServiceUnavailableError

MAX_ROUTINE_TRANSACTION_COUNT = 3
SLOT_TIMEOUT_SECONDS = 10

_routine_slots = BoundedSemaphore(MAX_ROUTINE_TRANSACTION_COUNT)


def acquire_routine_slot() -> None:
    """Make a device's request or socket event wait its turn, unless it is about a call."""
    if request.blueprint == "calls" or "has_routine_slot" in g:
        return
    if not _routine_slots.acquire(timeout=SLOT_TIMEOUT_SECONDS):
        raise ServiceUnavailableError(f"no device slot was free for {SLOT_TIMEOUT_SECONDS} seconds")
    g.has_routine_slot = True


def release_routine_slot(_error: BaseException | None) -> None:
    if g.pop("has_routine_slot", False):
        _routine_slots.release()
