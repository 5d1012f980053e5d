"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import os

import click
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.app import create_dev_app
from dev.config import load_dev_config
from dev.databases import create_database_if_missing, drop_database
from dev.seed.family import TEST_LOGINS, TEST_PASSWORD, seed_family
from kinline.migrate import upgrade_database


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database and its files first.")
def prepare_database(reset: bool) -> None:
    config = load_dev_config()
    try:
        Redis.from_url(config.redis_url, socket_connect_timeout=5).ping()
        if reset:
            drop_database(config.database_url)
        create_database_if_missing(config.database_url)
    except RedisError as error:
        raise _create_connection_error("Redis", config.redis_url, "REDIS_URL", error) from error
    except OperationalError as error:
        raise _create_connection_error(
            "PostgreSQL", config.database_url, "DATABASE_URL", error.orig
        ) from error

    upgrade_database(config.database_url)
    with create_dev_app().app_context():
        seed_family()

    preview_url = f"http://localhost:{os.environ.get('PREVIEW_PORT', '8081')}"
    click.echo(f"\n  App:              {preview_url}")
    click.echo(f"  Simulated phone:  {preview_url}/?simulator")
    click.echo(f"  Test logins:      {TEST_LOGINS}")
    click.echo(f"  Password:         {TEST_PASSWORD}\n")


def _create_connection_error(
    server_name: str, url: str, variable: str, cause: object
) -> click.ClickException:
    reason = str(cause).splitlines()[0]
    return click.ClickException(
        f"Cannot use {server_name} at {make_url(url)}. Start it, or set {variable}. ({reason})"
    )


if __name__ == "__main__":
    prepare_database()
