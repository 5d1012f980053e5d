"""Temporary PostgreSQL and Redis servers, from the programs installed on this computer."""

import os
import shutil
import signal
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from dev.cluster.process import LOOPBACK_HOST, ManagedProcess, find_free_port
from dev.databases import create_database_if_missing, drop_database, replace_database_name


@dataclass(frozen=True)
class Store:
    url: str
    process: ManagedProcess


def find_postgres_program(name: str) -> Path:
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


@contextmanager
def run_postgres() -> Iterator[Store]:
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    port = find_free_port()
    url = f"postgresql://kinline@{LOOPBACK_HOST}:{port}/postgres"
    with TemporaryDirectory(prefix="kinline-postgres-") as directory:
        shutil.chown(directory, user or os.geteuid())
        initdb_options = ["--username=kinline", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.check_output(
            [find_postgres_program("initdb"), *initdb_options, "--no-sync", "data"],
            cwd=directory,
            user=user,
        )
        with ManagedProcess(
            command=[
                find_postgres_program("postgres"),
                *("-D", "data", "-h", LOOPBACK_HOST, "-p", str(port)),
                "--unix_socket_directories=",
            ],
            log_path=Path(directory) / "postgres.log",
            user=user,
            is_ready=lambda: _is_successful(find_postgres_program("pg_isready"), "-d", url),
        ) as process:
            yield Store(url, process)
            # Unlike SIGKILL, a fast shutdown releases the server's shared memory.
            process.stop(signal.SIGINT)


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the PostgreSQL server of `server_url`."""
    database_url = replace_database_name(server_url, f"kinline_test_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def run_redis() -> Iterator[Store]:
    """The server persists nothing, so a restart loses every queued task and counter."""
    port = str(find_free_port())
    url = f"redis://{LOOPBACK_HOST}:{port}/0"
    with (
        TemporaryDirectory(prefix="kinline-redis-") as directory,
        ManagedProcess(
            command=["redis-server", "--bind", LOOPBACK_HOST, "--port", port, "--save", ""],
            log_path=Path(directory) / "redis.log",
            is_ready=lambda: _is_successful("redis-cli", "-u", url, "ping"),
        ) as process,
    ):
        yield Store(url, process)


def _is_successful(*command: str | Path) -> bool:
    return subprocess.run(command, capture_output=True).returncode == 0
