"""Parts of statements that are built once and run many times."""

import enum

from sqlalchemy import ColumnClause, DateTime, bindparam, literal_column

from kinline.clock import get_current_time

# This process's clock, which is read each time that the statement runs.
CURRENT_TIME = bindparam("now", callable_=get_current_time, type_=DateTime(timezone=True))


def inline_enum(member: enum.StrEnum) -> ColumnClause[str]:
    """Put `member` in the SQL text: a cached plan uses a partial index only for a constant."""
    return literal_column(f"'{member.value}'")
