import pytest

from tests.support.resources import get_field_errors
from tests.support.sign_in import EMAIL, PASSWORD, post_login, register_account


def test_login_ignores_address_case_and_whitespace(app, outbox):
    register_account(app, outbox)

    assert post_login(app, email=" MAYA@example.com ", password=PASSWORD).status_code == 200


def test_login_accepts_another_unicode_form_of_the_password(app, outbox):
    register_account(app, outbox, password="caf\u00e9 com leite")

    assert post_login(app, password="cafe\u0301 com leite").status_code == 200


@pytest.mark.parametrize(
    ("stored_password", "typed_password"),
    [(PASSWORD, PASSWORD.upper()), (PASSWORD, ""), (None, PASSWORD), (None, "")],
)
def test_login_rejects_a_wrong_password(app, outbox, stored_password, typed_password):
    register_account(app, outbox, password=stored_password)

    response = post_login(app, password=typed_password)

    assert get_field_errors(response) == (422, {"password": "credentialsInvalid"})


@pytest.mark.parametrize("credentials", [{}, {"password": PASSWORD, "code": "123456"}])
def test_login_requires_exactly_one_credential(app, outbox, credentials):
    register_account(app, outbox)

    assert post_login(app, **credentials).status_code == 422


@pytest.mark.parametrize("body", ["[]", "null", '"text"', "{", ""])
def test_login_rejects_a_body_that_is_not_an_object(anonymous_client, body):
    response = anonymous_client.post("/auth/login", data=body, content_type="application/json")

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/auth/code", {}),
        ("/auth/login", {"password": "wrong password"}),
        ("/auth/login", {"code": "123456"}),
        ("/auth/register", {"code": "123456", "displayName": "Maya"}),
        ("/auth/password-reset", {"code": "123456", "password": "new password"}),
    ],
)
def test_response_does_not_reveal_whether_an_account_exists(
    app, outbox, anonymous_client, path, fields
):
    register_account(app, outbox)

    known = anonymous_client.post(path, json={"email": EMAIL, **fields})
    unknown = anonymous_client.post(path, json={"email": "nobody@example.com", **fields})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)
