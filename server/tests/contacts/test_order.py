import pytest

from tests.support.resources import list_values, post_contact


def put_order(client, phone, contact_ids):
    return client.put(f"{phone.path}/contact-order", json={"contactIds": contact_ids})


@pytest.fixture
def contact_ids(owner_client, phone):
    return [post_contact(owner_client, phone).json["id"] for _ in range(3)]


def test_reorder_stores_the_order(owner_client, phone, contact_ids):
    put_order(owner_client, phone, contact_ids[::-1])

    assert list_values(owner_client, phone, "contacts", "id") == contact_ids[::-1]


def test_reorder_queues_a_sync(owner_client, phone, contact_ids):
    phone.device_client.acknowledge_commands()

    assert put_order(owner_client, phone, contact_ids[::-1]).json["syncStatus"] == "pending"


def test_reorder_changes_no_version(owner_client, phone, contact_ids):
    put_order(owner_client, phone, contact_ids[::-1])

    assert list_values(owner_client, phone, "contacts", "version") == [1, 1, 1]


@pytest.mark.parametrize("indexes", [[], [2, 1], [2, 1, 1], [2, 1, 0, 0]])
def test_reorder_requires_exactly_the_contacts_of_the_phone(
    owner_client, phone, contact_ids, indexes
):
    response = put_order(owner_client, phone, [contact_ids[index] for index in indexes])

    assert response.status_code == 409
    assert list_values(owner_client, phone, "contacts", "id") == contact_ids


def test_contact_created_after_a_deletion_is_last(owner_client, phone, contact_ids):
    owner_client.delete(f"{phone.path}/contacts/{contact_ids[0]}")

    new_id = post_contact(owner_client, phone).json["id"]

    assert list_values(owner_client, phone, "contacts", "id") == [*contact_ids[1:], new_id]
