from datetime import timedelta

import pytest

from kinline.clock import get_current_time
from kinline.modules.commands.tasks import fail_timed_out_commands
from tests.support.clients import pair_phone
from tests.support.resources import list_items, post_contact


def post_command(client, phone, kind="locate"):
    return client.post(f"{phone.path}/commands", json={"kind": kind})


def acknowledge_command(device_client, command, status):
    return device_client.put(f"/device/commands/{command['id']}", json={"status": status})


def get_newest_status(client, phone):
    return list_items(client, phone, "commands")[0]["status"]


@pytest.fixture
def command(owner_client, phone):
    return post_command(owner_client, phone).json


def test_command_moves_from_queued_to_delivered_to_applied(owner_client, phone, connect_socket):
    socket = connect_socket(owner_client)

    post_command(owner_client, phone)
    phone.device_client.acknowledge_commands()

    statuses = [event["status"] for event in socket.list_payloads("command")]
    assert statuses == ["queued", "delivered", "applied"]


def test_list_commands_filters_by_kind(owner_client, phone):
    locate_command = post_command(owner_client, phone, "locate").json
    post_command(owner_client, phone, "playSound")

    response = owner_client.get(f"{phone.path}/commands?kind=locate")

    assert response.json["items"] == [locate_command]


def test_delivered_command_is_offered_again(device_client, command):
    device_client.get("/device/commands")

    assert device_client.get("/device/commands").json["items"] == [
        {**command, "status": "delivered"}
    ]


def test_heartbeat_counts_a_command_until_it_is_acknowledged(device_client, command):
    assert device_client.post("/device/heartbeat").json["pendingCommandCount"] == 1

    device_client.acknowledge_commands()

    assert device_client.post("/device/heartbeat").json["pendingCommandCount"] == 0


@pytest.mark.parametrize(
    ("first_status", "second_status"), [("applied", "failed"), ("failed", "applied")]
)
def test_acknowledged_status_is_final(owner_client, phone, command, first_status, second_status):
    acknowledge_command(phone.device_client, command, first_status)

    acknowledge_command(phone.device_client, command, second_status)
    phone.device_client.get("/device/commands")

    assert get_newest_status(owner_client, phone) == first_status


@pytest.mark.parametrize("status", ["queued", "delivered"])
def test_device_cannot_set_an_earlier_status(device_client, command, status):
    assert acknowledge_command(device_client, command, status).status_code == 422


def test_device_cannot_acknowledge_the_command_of_another_phone(stranger_client, command):
    other_device_client = pair_phone(stranger_client).device_client

    assert acknowledge_command(other_device_client, command, "applied").status_code == 404


def test_caregiver_cannot_create_a_sync_command(owner_client, phone):
    assert post_command(owner_client, phone, "syncSettings").status_code == 422


@pytest.mark.parametrize("kind", ["locate", "playSound"])
@pytest.mark.parametrize(("age_seconds", "status"), [(299, "queued"), (300, "failed")])
def test_command_fails_after_five_minutes(
    owner_client, phone, time_machine, kind, age_seconds, status
):
    time_machine.move_to(get_current_time(), tick=False)
    post_command(owner_client, phone, kind)
    time_machine.shift(age_seconds)

    fail_timed_out_commands()

    assert get_newest_status(owner_client, phone) == status


def test_timed_out_command_is_not_offered_before_the_sweep(device_client, command, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=5))

    assert device_client.get("/device/commands").json["items"] == []


def test_sync_command_never_times_out(owner_client, phone, time_machine):
    post_contact(owner_client, phone)
    time_machine.move_to(get_current_time() + timedelta(days=30))

    fail_timed_out_commands()

    commands = phone.device_client.get("/device/commands").json["items"]
    assert [command["kind"] for command in commands] == ["syncContacts"]
