"""The model base class and the unit of work.

A request, a socket event and a task are one transaction each. Services add changes to
`db.session`; the boundary that called them runs `commit_transaction`.
"""

import enum
from collections.abc import Callable
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import structlog
from flask import Flask, Response, current_app, g
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

from kinline.clock import get_current_time
from kinline.config import Config

AFTER_COMMIT_KEY = "after_commit_callbacks"
CONNECTION_OPTIONS = (
    "-c timezone=UTC -c statement_timeout=30s -c idle_in_transaction_session_timeout=60s"
)

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]

logger = structlog.get_logger()


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as the member's value in a VARCHAR, so a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Database:
    """One session for each application context.

    Flask-SQLAlchemy-Lite cannot replace this. Its teardown starts an asyncio loop, which raises
    under gevent when two requests end together, and then leaks the connection.
    """

    @property
    def engine(self) -> Engine:
        engine: Engine = current_app.extensions["database_engine"]
        return engine

    @property
    def sessionmaker(self) -> sessionmaker[Session]:
        session_factory: sessionmaker[Session] = current_app.extensions["database_sessionmaker"]
        return session_factory

    @property
    def session(self) -> Session:
        if "database_session" not in g:
            g.database_session = self.sessionmaker()
        session: Session = g.database_session
        return session


db = Database()


def init_database(app: Flask, config: Config) -> None:
    engine = create_engine(
        config.database_url,
        pool_size=config.database_pool_size,
        max_overflow=0,
        pool_timeout=10,
        # After a PostgreSQL restart, a stale connection must not fail an emergency dial.
        pool_pre_ping=True,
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
    )
    app.extensions["database_engine"] = engine
    app.extensions["database_sessionmaker"] = sessionmaker(engine, expire_on_commit=False)
    app.teardown_appcontext(_close_session)
    app.after_request(_commit_successful_request)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until the transaction commits. It never runs if the transaction fails."""
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def commit_transaction() -> None:
    callbacks = db.session.info.pop(AFTER_COMMIT_KEY, [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The write is durable, so the caller gets a success and the other callbacks run.
            logger.exception("after_commit_callback_failed")


def _close_session(_error: BaseException | None) -> None:
    if session := g.pop("database_session", None):
        session.close()


def _commit_successful_request(response: Response) -> Response:
    if response.status_code < 400:
        commit_transaction()
    return response
