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
from flask import Flask, Response
from flask_sqlalchemy_lite import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column

from kinline.clock import get_current_time
from kinline.config import Config

AFTER_COMMIT_KEY = "after_commit_callbacks"
CONNECTION_OPTIONS = (
    "-c timezone=UTC -c statement_timeout=30s -c idle_in_transaction_session_timeout=60s"
)

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]

logger = structlog.get_logger()
db = SQLAlchemy(session_options={"expire_on_commit": False})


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


def init_database(app: Flask, config: Config) -> None:
    app.config["SQLALCHEMY_ENGINES"] = {
        "default": {
            "url": config.database_url,
            "pool_size": config.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            # Parameters include coordinates and hashes, which must not reach the logs.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": CONNECTION_OPTIONS},
        }
    }
    db.init_app(app)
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


def _commit_successful_request(response: Response) -> Response:
    if response.status_code < 400:
        commit_transaction()
    return response
