import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(functions):
    """Start every function at the same instant, each on its own thread; return their results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def wait_until(predicate, timeout_seconds=10):
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate still false after timeout_seconds={timeout_seconds}")
        time.sleep(0.02)
    return result
