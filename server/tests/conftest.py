import shutil
from uuid import uuid4

import pytest

from dev.config import get_data_directory, load_dev_config
from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.gateways import Outbox, create_fake_gateways
from kinline.app import create_app
from kinline.clock import get_current_time
from kinline.db import Base, db
from kinline.jobs import celery_app
from kinline.migrate import upgrade_database
from kinline.rate_limits import limiter

pytest_plugins = ["tests.support.clients", "tests.support.sockets"]


@pytest.fixture(scope="session")
def config():
    """Each test process has its own database, and with it its own Redis namespace."""
    dev_config = load_dev_config()
    database_url = replace_database_name(dev_config.database_url, f"kinline_test_{uuid4().hex}")
    create_database_if_missing(database_url)
    upgrade_database(database_url)
    yield dev_config.model_copy(
        update={
            "database_url": database_url,
            "media_directory": get_data_directory(database_url) / "media",
            "socket_async_mode": "threading",
            "socket_allowed_origins": None,
        }
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def outbox(config):
    return Outbox(get_data_directory(config.database_url) / "outbox.jsonl")


@pytest.fixture(scope="session")
def gateways(outbox):
    return create_fake_gateways(outbox)


@pytest.fixture(scope="session")
def session_app(config, gateways):
    app = create_app(config, gateways)
    celery_app.conf.task_always_eager = True
    return app


@pytest.fixture
def app(session_app, config, outbox, monkeypatch):
    """The app with empty stores. Tasks and background threads run before the response returns."""

    def run_synchronously(function):
        with session_app.app_context():
            function()

    monkeypatch.setattr(
        "kinline.modules.notifications.service.start_background_thread", run_synchronously
    )
    yield session_app

    with session_app.app_context(), db.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
        limiter.reset()
    outbox.delete_messages()
    shutil.rmtree(config.media_directory, ignore_errors=True)


@pytest.fixture
def database(app):
    """A session for arranging and inspecting rows that the API does not expose."""
    with app.app_context():
        session = db.sessionmaker()
    with session:
        yield session


@pytest.fixture
def time_machine(time_machine):
    """Starts at the current time, since `shift` requires an earlier `move_to`."""
    time_machine.move_to(get_current_time())
    return time_machine
