"""The model base class and the unit of work.

A request, a socket event and a task are one transaction each. Services add changes to
`db.session`; the boundary that called them runs `commit_transaction`.
"""

import enum
from collections.abc import Callable
from datetime import datetime
from functools import wraps
from typing import Annotated, Any, ClassVar, TypeVar, TypeVarTuple
from uuid import UUID, uuid4

import structlog
from flask import Flask, Response, current_app, g
from sqlalchemy import (
    DateTime,
    Engine,
    Enum,
    MetaData,
    Text,
)
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

from kinline.clock import get_current_time
from kinline.config import Config
from kinline.engines import create_transactional_engine, init_autocommit_engine

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")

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
    init_autocommit_engine(app, config)
    engine = create_transactional_engine(config)
    app.extensions["database_engine"] = engine
    app.extensions["database_sessionmaker"] = sessionmaker(engine, expire_on_commit=False)
    app.teardown_appcontext(_close_session)
    app.after_request(_commit_successful_request)


def cache_until_commit(
    function: Callable[[*ArgumentsT], ResultT],
) -> Callable[[*ArgumentsT], ResultT]:
    """Call `function` once per transaction for the same arguments."""

    @wraps(function)
    def get_cached_result(*arguments: *ArgumentsT) -> ResultT:
        results: dict[object, ResultT] = g.setdefault("transaction_cache", {})
        if (function, arguments) not in results:
            results[function, arguments] = function(*arguments)
        return results[function, arguments]

    return get_cached_result


def run_before_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` to the end of the transaction."""
    g.setdefault("before_commit_callbacks", []).append(callback)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until the transaction commits. It never runs if the transaction fails."""
    g.setdefault("after_commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    for callback in g.pop("before_commit_callbacks", []):
        callback()
    g.pop("transaction_cache", None)
    callbacks = g.pop("after_commit_callbacks", [])
    if "database_session" in g:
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
