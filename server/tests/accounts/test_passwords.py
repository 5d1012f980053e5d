from sqlalchemy import update

from kinline.modules.accounts.models import Account
from kinline.modules.accounts.passwords import hash_password, verify_password
from tests.support.clients import TokenClient
from tests.support.resources import get_field_errors
from tests.support.sign_in import (
    EMAIL,
    PASSWORD,
    create_session_client,
    post_login,
    register_account,
    request_code,
)

NEW_PASSWORD = "battery staple"


def reset_password(app, code):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    return app.test_client().post("/auth/password-reset", json=body)


def change_password(client, current_password):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/account/password", json=body)


def test_reset_replaces_the_password(app, outbox):
    register_account(app, outbox)

    reset_password(app, request_code(app, outbox))

    assert post_login(app, password=PASSWORD).status_code == 422
    assert post_login(app, password=NEW_PASSWORD).status_code == 200


def test_reset_replaces_the_other_sessions(app, outbox):
    old_client = register_account(app, outbox)

    new_client = TokenClient(app, reset_password(app, request_code(app, outbox)).json["token"])

    assert old_client.get("/account").status_code == 401
    assert new_client.get("/account").status_code == 200


def test_reset_code_is_single_use(app, outbox):
    register_account(app, outbox)
    code = request_code(app, outbox)

    assert [reset_password(app, code).status_code for _ in range(2)] == [200, 422]


def test_login_fails_if_the_password_changes_during_verification(
    app, outbox, database, monkeypatch
):
    def verify_during_password_change(password, password_hash):
        database.execute(update(Account).values(password_hash=hash_password(NEW_PASSWORD)))
        database.commit()
        return verify_password(password, password_hash)

    register_account(app, outbox)
    monkeypatch.setattr(
        "kinline.modules.accounts.service.verify_password", verify_during_password_change
    )

    assert post_login(app, password=PASSWORD).status_code == 422


def test_change_replaces_the_password(app, outbox):
    change_password(register_account(app, outbox), PASSWORD)

    assert post_login(app, password=PASSWORD).status_code == 422
    assert post_login(app, password=NEW_PASSWORD).status_code == 200


def test_change_revokes_only_the_other_sessions(app, outbox):
    clients = register_account(app, outbox), create_session_client(app)

    change_password(clients[0], PASSWORD)

    assert [client.get("/account").status_code for client in clients] == [200, 401]


def test_change_requires_the_current_password(app, outbox):
    response = change_password(register_account(app, outbox), None)

    assert get_field_errors(response) == (422, {"currentPassword": "passwordIncorrect"})


def test_first_password_needs_no_current_password(app, outbox):
    change_password(register_account(app, outbox, password=None), None)

    assert post_login(app, password=NEW_PASSWORD).status_code == 200
