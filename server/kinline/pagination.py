"""Keyset pagination of logs, newest first. A page costs the same at any depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter, field_validator
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from kinline.db import db
from kinline.errors import InvalidInputError
from kinline.schemas import Instant, Schema

PAGE_SIZE = 50
CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])

RowT = TypeVar("RowT")


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=200)

    @field_validator("*", mode="before")
    @classmethod
    def drop_empty_value(cls, value: object) -> object:
        return None if value == "" else value


@dataclass(frozen=True)
class Page(Generic[RowT]):
    rows: list[RowT]
    next_cursor: str | None


def limit_to_page(
    statement: Select[RowT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
) -> Select[RowT]:
    """Select the page after `cursor`, plus one row that shows whether another page follows."""
    if cursor:
        statement = statement.where(tuple_(time_column, id_column) < _decode_cursor(cursor))
    return statement.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)


def fetch_page(
    statement: Select[RowT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
) -> Page[RowT]:
    rows = list(db.session.scalars(limit_to_page(statement, time_column, id_column, cursor)))
    if len(rows) <= PAGE_SIZE:
        return Page(rows, None)
    last_row = rows[PAGE_SIZE - 1]
    sort_key = (getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return Page(rows[:PAGE_SIZE], urlsafe_b64encode(CURSOR_ADAPTER.dump_json(sort_key)).decode())


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor is not a nextCursor value", field="cursor") from error
