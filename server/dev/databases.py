"""Creates and drops databases on an existing PostgreSQL server."""

import shutil

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from dev.config import get_data_directory


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(statement, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


def drop_database(database_url: str) -> None:
    """Drop the database, and delete the media and the outbox that belong to it."""
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
    shutil.rmtree(get_data_directory(database_url), ignore_errors=True)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> Connection:
    server_url = replace_database_name(database_url, "postgres")
    return create_engine(
        server_url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    ).connect()
