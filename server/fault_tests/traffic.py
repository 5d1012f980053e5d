"""Continuous writes by one family, with a record of those that the server acknowledged."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import httpx

from fault_tests.actions import update_settings, wait_for_recovery
from tests.support.factories import CallBodyFactory

MAX_ITERATION_COUNT = 2000
ITERATION_INTERVAL_SECONDS = 0.05


class Traffic:
    def __init__(self, family):
        self.family = family
        self.iteration_count = 0
        self.settings_versions = []
        self.emergency_call_ids = []
        self.unexpected_errors = []

    def send_writes(self, stop_event):
        while self.iteration_count < MAX_ITERATION_COUNT:
            self._attempt_write(self._edit_settings)
            self._attempt_write(self._dial_emergency)
            self.iteration_count += 1
            if stop_event.wait(ITERATION_INTERVAL_SECONDS):
                return

    def _attempt_write(self, write):
        """A refused or broken connection and a 503 are expected. A timeout is a hang."""
        try:
            write()
        except (httpx.NetworkError, httpx.RemoteProtocolError):
            pass
        except httpx.HTTPStatusError as error:
            if error.response.status_code != 503:
                self.unexpected_errors.append(error)
        except httpx.TimeoutException as error:
            self.unexpected_errors.append(error)

    def _edit_settings(self):
        settings = update_settings(self.family, rejectedCallMessage=f"Edit {self.iteration_count}")
        self.settings_versions.append(settings["version"])

    def _dial_emergency(self):
        body = CallBodyFactory(direction="out", number="911")
        self.family.device_client.request_json("POST", "/device/calls", body)
        self.emergency_call_ids.append(body["id"])


@contextmanager
def run_traffic(families):
    streams = [Traffic(family) for family in families]
    stop_event = Event()
    with ThreadPoolExecutor(len(streams)) as executor:
        futures = [executor.submit(stream.send_writes, stop_event) for stream in streams]
        try:
            yield streams
        finally:
            stop_event.set()
    for future in futures:
        future.result()


def wait_for_increase(streams, get_count, increase):
    """Wait until `get_count(stream)` has grown by `increase` for every stream."""
    targets = {stream: get_count(stream) + increase for stream in streams}
    wait_for_recovery(lambda: all(get_count(stream) >= targets[stream] for stream in streams))
