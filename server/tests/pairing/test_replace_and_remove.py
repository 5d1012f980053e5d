from datetime import timedelta

import pytest
from sqlalchemy import select

from kinline.db import Base
from kinline.modules.monitoring.tasks import check_offline_phones
from tests.support.alerting import list_active_alert_kinds, send_telemetry
from tests.support.clients import DeviceClient
from tests.support.concurrency import wait_until
from tests.support.device_calls import dial_emergency_number
from tests.support.factories import (
    ContactBodyFactory,
    GeofenceBodyFactory,
    ReminderBodyFactory,
    build_image,
)


@pytest.fixture
def populated_phone(owner_client, phone, contact_client):
    photo_url = owner_client.upload_file(phone, build_image()).json["url"]
    owner_client.post(f"{phone.path}/contacts", json=ContactBodyFactory(photoUrl=photo_url))
    owner_client.post(f"{phone.path}/reminders", json=ReminderBodyFactory())
    owner_client.post(f"{phone.path}/geofences", json=GeofenceBodyFactory())
    dial_emergency_number(phone)
    phone.device_client.acknowledge_commands()
    return phone


def replace_device(owner_client, phone):
    phone.device_client = DeviceClient(owner_client.application)
    owner_client.post(f"{phone.path}/replace", json={"code": phone.device_client.pairing_code})
    phone.device_client.acknowledge_commands()


def test_replace_keeps_everything(owner_client, populated_phone):
    resources = ["contacts", "reminders", "settings", "emergency", "geofences", "calls", "members"]
    paths = [f"{populated_phone.path}/{resource}" for resource in resources]
    expected = [owner_client.get(path).json for path in paths]

    replace_device(owner_client, populated_phone)

    assert populated_phone.device_client.get("/device/config").json["phoneId"] == populated_phone.id
    assert [owner_client.get(path).json for path in paths] == expected


def test_replace_revokes_the_old_device(owner_client, phone, device_client, connect_socket):
    socket = connect_socket(device_client)

    replace_device(owner_client, phone)

    assert device_client.post("/device/heartbeat").status_code == 401
    assert wait_until(lambda: not socket.client.connected)


def test_replace_with_a_wrong_code_keeps_the_old_device(owner_client, phone, device_client):
    response = owner_client.post(f"{phone.path}/replace", json={"code": "AAAAAAAA"})

    assert response.json["code"] == "pairingCodeInvalid"
    assert device_client.post("/device/heartbeat").json["paired"]


def test_new_device_resolves_the_alerts_of_the_old_one(owner_client, phone, time_machine):
    send_telemetry(phone, batteryPct=5)
    time_machine.shift(timedelta(hours=2))
    check_offline_phones()
    assert list_active_alert_kinds(owner_client) == ["offline", "lowBattery"]

    replace_device(owner_client, phone)
    send_telemetry(phone, batteryPct=90)

    assert list_active_alert_kinds(owner_client) == []


def test_remove_leaves_only_the_accounts(owner_client, populated_phone, database):
    owner_client.delete(populated_phone.path)

    tables = Base.metadata.tables
    populated_tables = {name for name in tables if database.execute(select(tables[name])).first()}
    assert populated_tables == {"accounts", "auth_sessions"}


def test_remove_deletes_the_media_files(owner_client, populated_phone, config):
    owner_client.delete(populated_phone.path)

    assert list(config.media_directory.iterdir()) == []


def test_remove_revokes_the_device_token(owner_client, phone, device_client):
    owner_client.delete(phone.path)

    assert device_client.post("/device/heartbeat").status_code == 401


def test_remove_tells_members_and_invitees(
    owner_client, contact_client, stranger_client, phone, connect_socket
):
    invite = {"email": stranger_client.email, "role": "comanager"}
    owner_client.post(f"{phone.path}/invites", json=invite)
    sockets = [connect_socket(contact_client), connect_socket(stranger_client)]

    owner_client.delete(phone.path)

    for socket in sockets:
        assert [event["status"] for event in socket.list_payloads("membership")] == ["removed"]


def test_replacement_device_dials_the_emergency_number_of_its_region(app, owner_client, phone):
    phone.device_client = DeviceClient(app, regionCode="GB")
    owner_client.post(f"{phone.path}/replace", json={"code": phone.device_client.pairing_code})

    assert dial_emergency_number(phone, number="999")["outcome"] == "emergency"


def test_replacement_device_is_not_asked_to_ring_for_the_lost_one(app, owner_client, phone):
    owner_client.post(f"{phone.path}/commands", json={"kind": "playSound"})
    new_device_client = DeviceClient(app)

    owner_client.post(f"{phone.path}/replace", json={"code": new_device_client.pairing_code})

    commands = new_device_client.get("/device/commands").json["items"]
    assert "playSound" not in [command["kind"] for command in commands]
