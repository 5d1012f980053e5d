"""The production entry runs in its own process: the Socket.IO and Celery objects are global."""

import pytest

from dev.cluster.clients import ApiClient, create_family
from dev.cluster.deployment import create_deployment
from dev.cluster.stores import create_temporary_database


@pytest.fixture(scope="session")
def deployment(config, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with (
        create_temporary_database(config.database_url) as database_url,
        create_deployment(directory, database_url, config.redis_url) as deployment,
    ):
        deployment.run_command("kinline", "migrate").check_returncode()
        yield deployment


@pytest.fixture(scope="session")
def api(deployment):
    return deployment.start_api(TRUSTED_PROXY_COUNT="1")


@pytest.fixture
def client(api):
    with ApiClient(api.url) as client:
        yield client


@pytest.fixture
def family(deployment, api):
    return create_family(api.url, deployment.smtp_sink)
