import click
from alembic import command
from alembic.config import Config as AlembicConfig
from flask.cli import with_appcontext

from kinline.context import get_config


def create_alembic_config(database_url: str) -> AlembicConfig:
    alembic_config = AlembicConfig(attributes={"database_url": database_url})
    alembic_config.set_main_option("script_location", "kinline:migrations")
    return alembic_config


def upgrade_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_url), revision)


@click.command("migrate")
@with_appcontext
def run_migrations() -> None:
    """Upgrade the database to the newest schema."""
    upgrade_database(get_config().database_url)
