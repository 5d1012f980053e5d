from functools import partial
from uuid import uuid4

import pytest

from tests.support.clients import pair_phone
from tests.support.concurrency import run_concurrently
from tests.support.resources import (
    get_field_errors,
    list_items,
    list_values,
    post_contact,
    put_contact,
)


def send_concurrently(send_request, request_count):
    return sorted(
        response.status_code for response in run_concurrently([send_request] * request_count)
    )


@pytest.mark.parametrize(
    ("name", "error_code"), [("", "required"), (" \u200b ", "required"), ("x" * 41, "tooLong")]
)
def test_create_rejects_an_invalid_name(owner_client, phone, name, error_code):
    response = post_contact(owner_client, phone, name=name)

    assert get_field_errors(response) == (422, {"name": error_code})


def test_duplicate_number_names_the_existing_contact(owner_client, phone):
    post_contact(owner_client, phone, name="Ana", number="+12025550143")

    response = post_contact(owner_client, phone, number="202.555.0143")

    assert get_field_errors(response) == (422, {"number": "numberDuplicate"})
    assert response.json["params"] == {"name": "Ana"}


def test_two_phones_can_have_the_same_number(owner_client, phone):
    number = post_contact(owner_client, phone).json["number"]

    assert post_contact(owner_client, pair_phone(owner_client), number=number).status_code == 201


def test_concurrent_duplicates_create_one_contact(owner_client, phone):
    send_request = partial(post_contact, owner_client, phone, number="+12025550143")

    assert send_concurrently(send_request, 4) == [201, 422, 422, 422]


def test_concurrent_creates_stop_at_24_contacts(owner_client, phone):
    for _ in range(22):
        post_contact(owner_client, phone)

    status_codes = send_concurrently(partial(post_contact, owner_client, phone), 4)

    assert status_codes == [201, 201, 422, 422]
    assert post_contact(owner_client, phone).json["code"] == "contactLimitReached"


def test_repeated_create_makes_one_contact(owner_client, phone):
    contact_id = str(uuid4())
    send_request = partial(post_contact, owner_client, phone, id=contact_id, number="+12025550143")

    assert send_concurrently(send_request, 3) == [201, 201, 201]
    assert list_values(owner_client, phone, "contacts", "id") == [contact_id]


def test_create_does_not_return_the_contact_of_another_phone(owner_client, stranger_client, phone):
    contact = post_contact(owner_client, phone).json

    response = post_contact(stranger_client, pair_phone(stranger_client), id=contact["id"])

    assert get_field_errors(response) == (422, {"id": "invalidInput"})


def test_update_rejects_a_stale_version(owner_client, phone):
    contact = post_contact(owner_client, phone).json
    put_contact(owner_client, phone, contact, name="First")

    assert put_contact(owner_client, phone, contact, name="Second").status_code == 409
    assert list_values(owner_client, phone, "contacts", "name") == ["First"]


def test_update_rejects_the_number_of_another_contact(owner_client, phone):
    first, second = (post_contact(owner_client, phone).json for _ in range(2))

    response = put_contact(owner_client, phone, second, number=first["number"])

    assert get_field_errors(response) == (422, {"number": "numberDuplicate"})


def test_update_rejects_the_contact_of_another_phone(owner_client, stranger_client, phone):
    contact = post_contact(owner_client, phone).json

    assert put_contact(stranger_client, pair_phone(stranger_client), contact).status_code == 404


def test_delete_removes_the_contact(owner_client, phone):
    contact = post_contact(owner_client, phone).json

    owner_client.delete(f"{phone.path}/contacts/{contact['id']}")

    assert list_items(owner_client, phone, "contacts") == []
