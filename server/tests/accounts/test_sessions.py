from datetime import timedelta

import pytest

from kinline.clock import get_current_time
from kinline.modules.accounts.sessions import SESSION_LIFETIME
from kinline.modules.maintenance.tasks import delete_expired_sessions
from tests.support.clients import TokenClient
from tests.support.sign_in import create_session_client, register_account


@pytest.fixture
def session_clients(app, outbox):
    return register_account(app, outbox), create_session_client(app)


def test_logout_revokes_only_its_session(session_clients):
    session_clients[0].post("/auth/logout")

    assert [client.get("/account").status_code for client in session_clients] == [401, 200]


def test_logout_all_revokes_every_session(session_clients):
    session_clients[0].post("/auth/logout-all")

    assert [client.get("/account").status_code for client in session_clients] == [401, 401]


def test_logout_all_keeps_the_sessions_of_other_accounts(owner_client, stranger_client):
    owner_client.post("/auth/logout-all")

    assert stranger_client.get("/account").status_code == 200


def test_logout_revokes_the_refreshed_token_too(app, owner_client):
    refreshed_client = TokenClient(app, owner_client.post("/auth/refresh").json["token"])

    owner_client.post("/auth/logout")

    assert refreshed_client.get("/account").status_code == 401


def test_expired_token_cannot_be_refreshed(owner_client, time_machine):
    time_machine.move_to(get_current_time() + SESSION_LIFETIME)

    assert owner_client.post("/auth/refresh").status_code == 401


def test_refresh_extends_the_session(app, owner_client, time_machine):
    time_machine.move_to(get_current_time() + SESSION_LIFETIME - timedelta(days=1))
    refreshed_client = TokenClient(app, owner_client.post("/auth/refresh").json["token"])

    time_machine.shift(timedelta(days=2))
    delete_expired_sessions()

    assert refreshed_client.get("/account").status_code == 200


def test_token_with_another_signature_is_rejected(app, owner_client, stranger_client):
    signed_part = owner_client.token.rpartition(".")[0]
    signature = stranger_client.token.rpartition(".")[2]

    assert TokenClient(app, f"{signed_part}.{signature}").get("/account").status_code == 401
