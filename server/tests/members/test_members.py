from functools import partial

import pytest

from tests.support.clients import add_member
from tests.support.concurrency import run_concurrently
from tests.support.resources import put_emergency_config


def remove_member(client, phone, member_client):
    return client.delete(f"{phone.path}/members/{member_client.account_id}")


def set_role(client, phone, member_client, role="comanager"):
    return client.put(f"{phone.path}/members/{member_client.account_id}", json={"role": role})


def get_recipient_ids(client, phone):
    return set(client.get(f"{phone.path}/emergency").json["notifyAccountIds"])


@pytest.fixture
def owner_clients(owner_client, comanager_client, phone):
    set_role(owner_client, phone, comanager_client, "owner")
    return owner_client, comanager_client


def test_members_are_listed_with_their_roles(owner_client, comanager_client, contact_client, phone):
    members = owner_client.get(f"{phone.path}/members").json["items"]

    roles = {member["account"]["displayName"]: member["role"] for member in members}
    assert roles == {"Maya": "owner", "Daniel": "comanager", "Leo": "contact"}


@pytest.mark.parametrize("client_name", ["comanager_client", "contact_client"])
def test_member_can_leave(client_name, request, phone):
    client = request.getfixturevalue(client_name)

    assert remove_member(client, phone, client).status_code == 204
    assert client.get("/phones").json["items"] == []


@pytest.mark.parametrize("end_ownership", [remove_member, set_role])
def test_last_owner_stays(end_ownership, owner_client, comanager_client, phone):
    assert end_ownership(owner_client, phone, owner_client).json["code"] == "lastOwner"


@pytest.mark.parametrize("end_ownership", [remove_member, set_role])
def test_one_of_two_simultaneously_resigning_owners_stays(end_ownership, owner_clients, phone):
    requests = [partial(end_ownership, client, phone, client) for client in owner_clients]

    statuses = sorted(response.status_code for response in run_concurrently(requests))

    assert statuses in ([200, 422], [204, 422])


def test_one_of_two_owners_who_remove_each_other_stays(owner_clients, phone):
    first, second = owner_clients

    responses = run_concurrently(
        [partial(remove_member, first, phone, second), partial(remove_member, second, phone, first)]
    )

    assert sorted(response.status_code for response in responses) == [204, 404]


def test_contact_cannot_be_promoted(owner_client, contact_client, phone):
    assert set_role(owner_client, phone, contact_client, "owner").status_code == 422


def test_removed_member_can_be_invited_again(owner_client, comanager_client, phone, video_contact):
    remove_member(owner_client, phone, comanager_client)

    add_member(owner_client, phone, comanager_client, "contact", video_contact["id"])

    assert [item["role"] for item in comanager_client.get("/phones").json["items"]] == ["contact"]


def test_emergency_recipients_gain_caregivers_only(
    owner_client, comanager_client, contact_client, phone
):
    expected_ids = {owner_client.account_id, comanager_client.account_id}

    assert get_recipient_ids(owner_client, phone) == expected_ids


def test_emergency_recipients_are_never_empty(owner_client, comanager_client, phone):
    recipient_ids = [comanager_client.account_id]
    put_emergency_config(owner_client, phone, notifyAccountIds=recipient_ids)

    remove_member(owner_client, phone, comanager_client)

    assert get_recipient_ids(owner_client, phone) == {owner_client.account_id}


@pytest.mark.parametrize(
    ("method", "fields", "expected_status"),
    [
        ("PUT", {"name": "Leonardo"}, 200),
        ("PUT", {"videoAllowed": False}, 404),
        ("PUT", {"blocked": True}, 404),
        ("DELETE", {}, 404),
    ],
)
def test_contact_access_lasts_while_the_contact_may_call(
    method, fields, expected_status, owner_client, contact_client, phone, video_contact
):
    path = f"{phone.path}/contacts/{video_contact['id']}"

    owner_client.open(path, method=method, json=video_contact | fields)

    assert contact_client.get(phone.path).status_code == expected_status
