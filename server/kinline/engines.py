"""The two connection pools of a process."""

from collections.abc import Mapping, Sequence
from typing import Any

from flask import Flask, current_app
from sqlalchemy import Engine, Executable, create_engine
from sqlalchemy.exc import DBAPIError

from kinline.config import MIN_DATABASE_POOL_SIZE, Config

# Its statements never wait for a row lock, so a few connections suffice.
AUTOCOMMIT_POOL_SIZE = 3
CONNECTION_OPTIONS = (
    "-c timezone=UTC -c statement_timeout=30s -c idle_in_transaction_session_timeout=60s"
)


def create_transactional_engine(config: Config) -> Engine:
    return _create_pooled_engine(
        config,
        pool_size=max(MIN_DATABASE_POOL_SIZE, config.database_pool_size - AUTOCOMMIT_POOL_SIZE),
        # After a PostgreSQL restart, a stale connection must not fail an emergency dial.
        pool_pre_ping=True,
    )


def init_autocommit_engine(app: Flask, config: Config) -> None:
    """Serves heartbeats and telemetry, so that a burst of them takes no connection from a dial."""
    app.extensions["database_autocommit_engine"] = _create_pooled_engine(
        config,
        pool_size=AUTOCOMMIT_POOL_SIZE,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
    )


def try_autocommit(statement: Executable, parameters: Mapping[str, object]) -> Sequence[Any] | None:
    """Run `statement` outside the transaction, in one round trip, and return its first row.

    None means no row or a stale connection. The caller must then do the work in `db.session`.
    """
    engine: Engine = current_app.extensions["database_autocommit_engine"]
    try:
        with engine.connect() as connection:
            return connection.execute(statement, parameters).first()
    except DBAPIError as error:
        if error.connection_invalidated:
            return None
        raise


def _create_pooled_engine(config: Config, **options: object) -> Engine:
    return create_engine(
        config.database_url,
        max_overflow=0,
        pool_timeout=10,
        # The connection that was used last has the most prepared statements.
        pool_use_lifo=True,
        # Parameters include coordinates and hashes, which must not reach the logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": 5,
            # These three end the wait for a host that vanished without closing the connection.
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "tcp_user_timeout": 10_000,
            "options": CONNECTION_OPTIONS,
        },
        **options,
    )
