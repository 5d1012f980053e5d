from io import StringIO
from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect, select
from sqlalchemy.orm import Session

from dev.cluster.stores import create_temporary_database
from kinline.db import Base
from kinline.migrate import create_alembic_config, upgrade_database
from kinline.modules.notifications.dispatcher import IS_DUE
from kinline.modules.notifications.models import Delivery

ROWS_PATH = Path(__file__).with_name("rows_at_0001.sql")


@pytest.fixture
def database_url(config):
    with create_temporary_database(config.database_url) as database_url:
        yield database_url


@pytest.fixture
def engine(database_url):
    """Connects to a populated database at revision 0001."""
    upgrade_database(database_url, "0001")
    engine = create_engine(database_url, poolclass=NullPool)
    with engine.begin() as connection:
        connection.exec_driver_sql(ROWS_PATH.read_text())
    return engine


def test_models_and_migrations_agree(config):
    alembic_config = create_alembic_config(config.database_url)
    alembic_config.stdout = StringIO()

    command.check(alembic_config)

    assert "No new upgrade operations detected" in alembic_config.stdout.getvalue()


def test_models_load_the_row_of_every_table_after_an_upgrade(database_url, engine):
    table_names = inspect(engine).get_table_names()
    mappers = [mapper for mapper in Base.registry.mappers if mapper.local_table.name in table_names]

    upgrade_database(database_url)

    with Session(engine) as session:
        for mapper in mappers:
            assert len(session.scalars(select(mapper)).all()) == 1, mapper


def test_unsent_emergency_is_still_due_after_an_upgrade(database_url, engine):
    upgrade_database(database_url)

    with Session(engine) as session:
        delivery = session.scalars(select(Delivery).where(IS_DUE)).one()
        assert (delivery.is_urgent, delivery.account.phone_number) == (True, "+12025550111")


def test_downgrade_removes_every_table(database_url, engine):
    upgrade_database(database_url)

    command.downgrade(create_alembic_config(database_url), "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]
