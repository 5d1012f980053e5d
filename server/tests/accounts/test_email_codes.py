from datetime import timedelta

import pytest
from sqlalchemy import select

from kinline.clock import get_current_time
from kinline.gateways.errors import GatewayError
from kinline.modules.accounts.models import EmailCode
from kinline.modules.maintenance.tasks import delete_expired_codes
from tests.support.clients import AccountClient
from tests.support.concurrency import run_concurrently
from tests.support.sign_in import EMAIL, get_wrong_code, post_login, post_registration, request_code


@pytest.fixture
def code(app, outbox, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    AccountClient(app, email=EMAIL)
    return request_code(app, outbox)


def test_code_is_single_use(app, code):
    assert [post_login(app, code=code).status_code for _ in range(2)] == [200, 422]


def test_concurrent_uses_of_a_code_create_one_session(app, code):
    responses = run_concurrently([lambda: post_login(app, code=code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("wrong_attempt_count", "status_code"), [(4, 200), (5, 422)])
def test_code_is_invalid_after_five_wrong_attempts(app, code, wrong_attempt_count, status_code):
    run_concurrently([lambda: post_login(app, code=get_wrong_code(code))] * wrong_attempt_count)

    assert post_login(app, code=code).status_code == status_code


@pytest.mark.parametrize(("age_seconds", "status_code"), [(599, 200), (600, 422)])
def test_code_expires_after_ten_minutes(app, code, time_machine, age_seconds, status_code):
    time_machine.shift(age_seconds)

    assert post_login(app, code=code).status_code == status_code


def test_new_code_has_five_new_attempts(app, outbox, code):
    for _ in range(5):
        post_login(app, code=get_wrong_code(code))

    assert post_login(app, code=request_code(app, outbox)).status_code == 200


def test_code_is_bound_to_its_address(app, code, owner_client):
    assert post_login(app, email=owner_client.email, code=code).status_code == 422


@pytest.mark.parametrize("zero", ["0", "\uff10", "\u0660"], ids=["ascii", "full-width", "arabic"])
def test_code_is_accepted_with_spaces_in_any_digit_script(app, code, zero):
    typed_code = " ".join(chr(ord(zero) + int(digit)) for digit in code)

    assert post_login(app, code=typed_code).status_code == 200


def test_code_is_stored_hashed(code, database):
    assert len(bytes.fromhex(database.scalar(select(EmailCode.code_hash)))) == 32


def test_code_still_registers_after_a_login_found_no_account(app, outbox):
    code = request_code(app, outbox)

    assert post_login(app, code=code).json["code"] == "accountNotFound"
    assert post_registration(app, code).status_code == 201


def test_request_code_reports_a_mail_failure(anonymous_client, gateways, monkeypatch):
    def raise_gateway_error(email):
        raise GatewayError("connection refused")

    monkeypatch.setattr(gateways.mail, "send", raise_gateway_error)

    response = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "mailUnavailable")


def test_delete_expired_codes_keeps_unexpired_codes(app, outbox, code, database, time_machine):
    time_machine.shift(timedelta(minutes=10))
    request_code(app, outbox, "daniel@example.com")

    delete_expired_codes()

    assert database.scalars(select(EmailCode.email)).all() == ["daniel@example.com"]
