import pytest

from kinline.rate_limits import limiter
from tests.bad_input.operations import index_operations
from tests.bad_input.scenario import Scenario


@pytest.fixture(scope="session")
def document(session_app):
    with session_app.app_context():
        return session_app.spec


@pytest.fixture(scope="session")
def operations(document):
    return index_operations(document)


@pytest.fixture
def scenario(owner_client, comanager_client, phone, outbox, monkeypatch):
    # A 429 would hide what the route does with the input.
    monkeypatch.setattr(limiter, "enabled", False)
    return Scenario(owner_client, comanager_client, phone, outbox)
