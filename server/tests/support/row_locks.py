from sqlalchemy import text

from tests.support.concurrency import wait_until

COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_for_blocked_query(database):
    """Return once another connection waits for a row lock."""

    def count_blocked_queries():
        # `pg_stat_activity` is constant within a transaction, so each poll starts a new one.
        with database.get_bind().connect() as connection:
            return connection.scalar(COUNT_BLOCKED_QUERIES)

    wait_until(count_blocked_queries)
