"""Makes devices' routine transactions take turns, since every phone may reconnect at once.

The pool then has free connections for calls, telemetry, video and caregivers, which take no slot.
"""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import g
from gevent.lock import BoundedSemaphore

from kinline.errors import ServiceUnavailableError

ROUTINE_SLOT_COUNT = 3
SLOT_TIMEOUT_SECONDS = 10

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

_routine_slots = BoundedSemaphore(ROUTINE_SLOT_COUNT)


def acquire_routine_slot() -> None:
    """Wait for a slot, and hold it until the request ends."""
    if not _routine_slots.acquire(timeout=SLOT_TIMEOUT_SECONDS):
        raise ServiceUnavailableError(f"no device slot was free for {SLOT_TIMEOUT_SECONDS} seconds")
    g.has_routine_slot = True


def release_routine_slot(_error: BaseException | None) -> None:
    if g.pop("has_routine_slot", False):
        _routine_slots.release()


def use_routine_slot(function: Callable[ParametersT, ResultT]) -> Callable[ParametersT, ResultT]:
    """On a route, place it above `auth_required`, which starts the transaction."""

    @wraps(function)
    def call_in_slot(*args: ParametersT.args, **kwargs: ParametersT.kwargs) -> ResultT:
        acquire_routine_slot()
        return function(*args, **kwargs)

    return call_in_slot
