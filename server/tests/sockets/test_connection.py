import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from kinline.realtime import socketio
from tests.support.clients import TokenClient
from tests.support.concurrency import wait_until
from tests.support.factories import ContactBodyFactory, TelemetryBodyFactory


def test_connect_rejects_unknown_token(app, connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket(TokenClient(app, "unknown"))


def test_caregiver_receives_telemetry(owner_client, device_client, connect_socket):
    socket = connect_socket(owner_client)

    device_client.post("/device/telemetry", json=TelemetryBodyFactory(batteryPct=64))

    assert [event["batteryPct"] for event in socket.list_payloads("telemetry")] == [64]


def test_device_receives_queued_command(owner_client, phone, connect_socket):
    socket = connect_socket(phone.device_client)

    owner_client.post(f"{phone.path}/contacts", json=ContactBodyFactory())

    assert [event["kind"] for event in socket.list_payloads("command")] == ["syncContacts"]


def test_failed_request_publishes_no_event(owner_client, phone, connect_socket):
    socket = connect_socket(phone.device_client)

    owner_client.post(f"{phone.path}/contacts", json=ContactBodyFactory(number="555-0143"))

    assert socket.list_events() == []


def test_event_without_recipients_is_not_broadcast(
    owner_client, stranger_client, device_client, connect_socket
):
    socket = connect_socket(stranger_client)
    owner_client.post("/auth/logout")

    device_client.post("/device/telemetry", json=TelemetryBodyFactory())

    assert socket.list_events() == []


def test_closing_one_socket_keeps_the_other_of_the_same_session(
    owner_client, device_client, connect_socket
):
    closed_socket, open_socket = connect_socket(owner_client), connect_socket(owner_client)
    socketio.server.disconnect(closed_socket.client.get_sid())

    device_client.post("/device/telemetry", json=TelemetryBodyFactory())

    assert len(open_socket.list_payloads("telemetry")) == 1


def test_library_has_no_room_to_search_when_a_socket_closes(owner_client, connect_socket):
    socket = connect_socket(owner_client)

    assert socketio.server.rooms(socket.client.get_sid()) == []


def test_logout_closes_the_session_socket(owner_client, connect_socket):
    socket = connect_socket(owner_client)

    owner_client.post("/auth/logout")

    assert wait_until(lambda: not socket.client.connected)


def test_revoked_session_receives_nothing_if_its_socket_stays_open(
    owner_client, device_client, connect_socket, monkeypatch
):
    socket = connect_socket(owner_client)
    monkeypatch.setattr(socketio, "close_room", lambda room, namespace: None)
    owner_client.post("/auth/logout")

    device_client.post("/device/telemetry", json=TelemetryBodyFactory())

    assert socket.list_events() == []
