"""A child process that can be killed, suspended and started again."""

import os
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

import psutil

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@dataclass(kw_only=True)
class ManagedProcess:
    """Runs in the directory of `log_path`, to which both of its output streams are appended."""

    command: Sequence[str | Path]
    log_path: Path
    environment: Mapping[str, str] = field(default_factory=os.environ.copy)
    user: str | None = None
    is_ready: Callable[[], bool] = field(default=lambda: True)
    _process: psutil.Popen | None = field(default=None, init=False)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.kill()

    def start(self) -> None:
        """Start the process unless it is running, and wait until it is ready."""
        if not self.is_running():
            with self.log_path.open("ab") as log_file:
                self._process = psutil.Popen(
                    self.command,
                    cwd=self.log_path.parent,
                    env=self.environment,
                    user=self.user,
                    stdin=subprocess.DEVNULL,
                    stdout=log_file,
                    stderr=log_file,
                )
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while not self.is_ready():
            if not self.is_running() or time.monotonic() > deadline:
                self.kill()
                raise RuntimeError(f"{self.command[0]} did not start:\n{self.log_path.read_text()}")
            time.sleep(POLL_INTERVAL_SECONDS)

    def stop(self, signal_number: int) -> None:
        """Ask the process to shut down, and wait until it has."""
        if self._process and self.is_running():
            self._process.send_signal(signal_number)
            self._process.wait(TIMEOUT_SECONDS)

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants, as a crash of their host would."""
        # A running parent would replace its killed children.
        self.suspend()
        self._signal_processes(psutil.Process.kill)
        if self._process:
            self._process.wait()

    def suspend(self) -> None:
        """Send SIGSTOP: connections stay open and nothing answers."""
        self._signal_processes(psutil.Process.suspend)

    def resume(self) -> None:
        self._signal_processes(psutil.Process.resume)

    def is_running(self) -> bool:
        return self._process is not None and self._process.poll() is None

    def list_processes(self) -> list[psutil.Process]:
        """Return the process, then its descendants."""
        if self._process is None or not self.is_running():
            return []
        return [self._process, *self._process.children(recursive=True)]

    def _signal_processes(self, send_signal: Callable[[psutil.Process], None]) -> None:
        for process in self.list_processes():
            with suppress(psutil.NoSuchProcess):
                send_signal(process)
