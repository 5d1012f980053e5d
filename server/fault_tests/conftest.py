"""Two API instances, a worker and beat, on a PostgreSQL and a Redis server of their own."""

from dataclasses import dataclass

import pytest

from dev.cluster.clients import ApiClient, create_family
from dev.cluster.deployment import Deployment, create_deployment
from dev.cluster.process import ManagedProcess
from dev.cluster.stores import run_postgres, run_redis
from tests.support.sockets import RecordingSocket


@dataclass
class Cluster:
    """`processes["api"]` serves `url`. The instance at `other_url` is never killed."""

    deployment: Deployment
    url: str
    other_url: str
    processes: dict[str, ManagedProcess]


@pytest.fixture(scope="session")
def session_cluster(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with (
        run_postgres() as postgres,
        run_redis() as redis,
        create_deployment(directory, postgres.url, redis.url) as deployment,
    ):
        deployment.run_command("kinline", "migrate").check_returncode()
        api, other_api = deployment.start_api(), deployment.start_api()
        processes = {
            "postgres": postgres.process,
            "redis": redis.process,
            "api": api.process,
            "worker": deployment.start_worker(),
            "beat": deployment.start_beat(),
        }
        yield Cluster(deployment, api.url, other_api.url, processes)


@pytest.fixture
def cluster(session_cluster):
    yield session_cluster
    for process in session_cluster.processes.values():
        process.resume()
        process.start()


@pytest.fixture
def family(cluster):
    return create_family(cluster.url, cluster.deployment.smtp_sink)


@pytest.fixture
def anonymous_client(cluster):
    with ApiClient(cluster.url) as client:
        yield client


@pytest.fixture
def connect_socket(cluster):
    """Connect a socket that reconnects with backoff, as the app's and a device's do."""
    sockets = []

    def connect_client(url, http_client):
        socket = RecordingSocket(url, http_client.token)
        socket.client.reconnection = True
        sockets.append(socket)
        return socket

    yield connect_client
    for socket in sockets:
        socket.client.shutdown()
