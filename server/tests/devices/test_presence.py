from datetime import timedelta

import pytest

from tests.support.clients import DeviceClient
from tests.support.factories import TelemetryBodyFactory


@pytest.mark.parametrize(("minutes", "expected_online"), [(4, True), (6, False)])
def test_phone_is_offline_after_5_minutes(
    minutes, expected_online, owner_client, phone, time_machine
):
    time_machine.shift(timedelta(minutes=minutes))

    assert owner_client.get(phone.path).json["online"] is expected_online


def test_any_device_request_marks_the_phone_online(owner_client, phone, time_machine):
    time_machine.shift(timedelta(minutes=6))

    phone.device_client.get("/device/config")

    assert owner_client.get(phone.path).json["online"]


def test_reconnection_is_published_once(
    contact_client, device_client, connect_socket, time_machine
):
    time_machine.shift(timedelta(minutes=6))
    socket = connect_socket(contact_client)

    device_client.post("/device/heartbeat")
    device_client.post("/device/heartbeat")

    assert [event["resource"] for event in socket.list_payloads("change")] == ["phone"]


def test_unpaired_device_cannot_send_telemetry(app):
    response = DeviceClient(app).post("/device/telemetry", json=TelemetryBodyFactory())

    assert (response.status_code, response.json["code"]) == (403, "deviceNotPaired")
