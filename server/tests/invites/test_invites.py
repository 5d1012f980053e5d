from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from kinline.gateways.errors import GatewayError
from tests.support.clients import AccountClient, pair_phone
from tests.support.concurrency import run_concurrently
from tests.support.factories import ContactBodyFactory
from tests.support.resources import put_changes


def create_invite(client, phone, email="new@example.com", role="comanager", **fields):
    return client.post(f"{phone.path}/invites", json={"email": email, "role": role, **fields}).json


def accept_invite(client, invite):
    return client.post(f"/invites/{invite['id']}/accept")


@pytest.fixture
def invite(owner_client, phone, stranger_client):
    return create_invite(owner_client, phone, stranger_client.email)


def test_person_who_registers_afterwards_can_accept(app, owner_client, phone):
    create_invite(owner_client, phone, " New@Example.com ")
    client = AccountClient(app, email="new@example.com")
    [invite] = client.get("/invites").json["items"]

    accept_invite(client, invite)

    assert client.get(phone.path).json["role"] == "comanager"


def test_email_is_in_the_language_of_the_invitee(owner_client, stranger_client, phone, outbox):
    put_changes(stranger_client, "/account", language="pt")

    create_invite(owner_client, phone, stranger_client.email)

    [email] = outbox.list_messages(stranger_client.email)
    assert email.text.startswith("Maya enviou-lhe um convite para ajudar com o telemóvel de Rose")


def test_invite_is_single_use(stranger_client, invite):
    responses = run_concurrently([partial(accept_invite, stranger_client, invite)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 404]


def test_invite_is_bound_to_its_address(contact_client, invite):
    assert contact_client.get("/invites").json["items"] == []
    assert accept_invite(contact_client, invite).status_code == 404


def test_invite_expires_after_7_days(stranger_client, invite, time_machine):
    time_machine.shift(timedelta(days=7))

    assert stranger_client.get("/invites").json["items"] == []
    assert accept_invite(stranger_client, invite).json["code"] == "inviteExpired"


def test_resend_renews_an_expired_invite(
    owner_client, stranger_client, phone, invite, outbox, time_machine
):
    time_machine.shift(timedelta(days=8))

    owner_client.post(f"{phone.path}/invites/{invite['id']}/resend")

    assert len(outbox.list_messages(stranger_client.email)) == 2
    assert accept_invite(stranger_client, invite).status_code == 200


def test_revoked_invite_cannot_be_accepted(owner_client, stranger_client, phone, invite):
    owner_client.delete(f"{phone.path}/invites/{invite['id']}")

    assert accept_invite(stranger_client, invite).status_code == 404


def test_declined_invite_cannot_be_accepted(stranger_client, invite):
    stranger_client.post(f"/invites/{invite['id']}/decline")

    assert accept_invite(stranger_client, invite).status_code == 404


def test_revoke_cannot_remove_an_active_member(comanager_client, stranger_client, phone, invite):
    accept_invite(stranger_client, invite)

    assert comanager_client.delete(f"{phone.path}/invites/{invite['id']}").status_code == 404


def test_repeated_invite_replaces_the_open_one(owner_client, stranger_client, phone, invite):
    assert create_invite(owner_client, phone, stranger_client.email)["id"] == invite["id"]


def test_member_cannot_be_invited(owner_client, comanager_client, phone):
    assert create_invite(comanager_client, phone, owner_client.email)["code"] == "alreadyMember"


def test_nobody_is_invited_as_owner(owner_client, phone):
    assert list(create_invite(owner_client, phone, role="owner")["fields"]) == ["role"]


@pytest.mark.parametrize("fields", [{}, {"videoAllowed": True, "blocked": True}])
def test_contact_invite_needs_a_contact_that_may_call(fields, owner_client, phone):
    contact = owner_client.post(f"{phone.path}/contacts", json=ContactBodyFactory(**fields)).json

    error = create_invite(owner_client, phone, role="contact", contactId=contact["id"])

    assert error["code"] == "videoNotAllowed"


def test_contact_invite_rejects_the_contact_of_another_phone(stranger_client, video_contact):
    own_phone = pair_phone(stranger_client)

    error = create_invite(stranger_client, own_phone, role="contact", contactId=video_contact["id"])

    assert error["code"] == "videoNotAllowed"


def test_removal_revokes_the_invites_that_the_member_sent(
    owner_client, comanager_client, stranger_client, phone
):
    invite = create_invite(comanager_client, phone, stranger_client.email)

    owner_client.delete(f"{phone.path}/members/{comanager_client.account_id}")

    assert accept_invite(stranger_client, invite).status_code == 404


def test_create_invite_reports_a_mail_failure(owner_client, phone, gateways, monkeypatch):
    monkeypatch.setattr(gateways.mail, "send", Mock(side_effect=GatewayError))

    response = owner_client.post(
        f"{phone.path}/invites", json={"email": "new@example.com", "role": "comanager"}
    )

    assert (response.status_code, response.json["code"]) == (503, "mailUnavailable")
