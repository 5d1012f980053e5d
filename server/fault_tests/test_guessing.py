"""Wrong guesses on one instance use up the limit on another."""

import pytest

from dev.cluster.clients import PASSWORD, ApiClient, register_device, request_email_code

ALLOWED_GUESS_COUNT = 10


@pytest.fixture(scope="module")
def urls(session_cluster):
    """New instances: one that has seen Redis fail counts in its own memory for a while."""
    return [session_cluster.deployment.start_api().url for _ in range(2)]


@pytest.fixture
def clients(urls, family):
    return [ApiClient(url, family.owner_client.token) for url in urls]


def exhaust_guesses(client, path, body):
    for _ in range(ALLOWED_GUESS_COUNT):
        assert client.post(path, json=body).status_code == 422


def test_password_guesses_are_limited(clients, family):
    exhaust_guesses(clients[0], "/auth/login", {"email": family.email, "password": "wrong guess"})

    response = clients[1].post("/auth/login", json={"email": family.email, "password": PASSWORD})

    assert response.status_code == 429


def test_email_code_guesses_are_limited(cluster, clients, family):
    exhaust_guesses(clients[0], "/auth/login", {"email": family.email, "code": "000000"})
    code = request_email_code(clients[1], cluster.deployment.smtp_sink, family.email)

    response = clients[1].post("/auth/login", json={"email": family.email, "code": code})

    assert response.status_code == 429


def test_pairing_code_guesses_are_limited(clients):
    exhaust_guesses(clients[0], "/phones/pair", {"code": "00000000", "seniorName": "Rose"})
    code = register_device(clients[1])["pairingCode"]

    response = clients[1].post("/phones/pair", json={"code": code, "seniorName": "Rose"})

    assert response.status_code == 429


def test_guesses_are_limited_while_redis_is_down(cluster, family, anonymous_client):
    cluster.processes["redis"].kill()
    body = {"email": family.email, "password": "wrong guess"}
    exhaust_guesses(anonymous_client, "/auth/login", body)

    assert anonymous_client.post("/auth/login", json=body).status_code == 429
