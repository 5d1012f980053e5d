import pytest

from dev.cluster.deployment import API_COMMAND, WORKER_COMMAND


@pytest.mark.parametrize(
    "command", [(*API_COMMAND, "--bind=127.0.0.1:0"), WORKER_COMMAND], ids=["api", "worker"]
)
def test_process_refuses_to_start_without_the_secret_key(deployment, command):
    result = deployment.run_command(*command, SECRET_KEY="")

    assert result.returncode != 0
    assert '"variable": "SECRET_KEY"' in result.stderr


def test_short_secret_key_is_refused_without_being_printed(deployment):
    result = deployment.run_command("kinline", "migrate", SECRET_KEY="hunter2")

    assert result.returncode != 0
    assert "hunter2" not in result.stdout + result.stderr


@pytest.mark.parametrize(("method", "path"), [("GET", "/dev/outbox"), ("POST", "/dev/backdate")])
def test_dev_route_does_not_exist(client, method, path):
    assert client.request(method, path).status_code == 404
