import pytest
from sqlalchemy import select

from kinline.modules.accounts.models import Account
from tests.support.resources import get_field_errors
from tests.support.sign_in import (
    EMAIL,
    get_wrong_code,
    post_registration,
    register_account,
    request_code,
)


def test_register_returns_a_token_for_the_new_account(app, outbox):
    client = register_account(app, outbox)

    assert client.get("/account").json["email"] == EMAIL


def test_register_with_wrong_code_creates_no_account(app, outbox, database):
    response = post_registration(app, get_wrong_code(request_code(app, outbox)))

    assert get_field_errors(response) == (422, {"code": "emailCodeInvalid"})
    assert database.scalar(select(Account)) is None


def test_register_stores_an_argon2_hash(app, outbox, database):
    register_account(app, outbox)

    assert database.scalar(select(Account.password_hash)).startswith("$argon2id$")


@pytest.mark.parametrize(
    "email",
    [
        " Maya@Example.COM ",
        "maya@example.com\n",
        "\u200bmaya@example.com\u00a0",
        "Maya <maya@example.com>",
        "mailto:maya@example.com",
    ],
)
def test_register_normalizes_the_address(app, outbox, email):
    response = post_registration(app, request_code(app, outbox), email=email)

    assert (response.status_code, response.json["account"]["email"]) == (201, EMAIL)


@pytest.mark.parametrize(
    ("field", "value", "error_code"),
    [
        ("email", "maya@", "emailInvalid"),
        ("displayName", "  ", "required"),
        ("displayName", "x" * 41, "tooLong"),
        ("password", "1234567", "passwordTooShort"),
        ("password", "x" * 257, "tooLong"),
        ("password", "surrogate \ud83d", "invalidInput"),
    ],
)
def test_register_names_the_invalid_field(app, outbox, field, value, error_code):
    response = post_registration(app, request_code(app, outbox), **{field: value})

    assert get_field_errors(response) == (422, {field: error_code})


def test_register_reports_an_existing_account_once_the_code_is_verified(app, outbox):
    register_account(app, outbox)

    response = post_registration(app, request_code(app, outbox))

    assert get_field_errors(response) == (422, {"email": "accountExists"})
