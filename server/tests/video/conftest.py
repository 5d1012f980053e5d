from datetime import UTC, datetime
from uuid import uuid4

import pytest


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    """Noon in the phone's time zone."""
    time_machine.move_to(datetime(2025, 1, 15, 17, tzinfo=UTC), tick=False)


@pytest.fixture
def owner_socket(owner_client, phone, connect_socket):
    return connect_socket(owner_client)


@pytest.fixture
def contact_socket(contact_client, connect_socket):
    return connect_socket(contact_client)


@pytest.fixture
def device_socket(device_client, connect_socket):
    return connect_socket(device_client)


@pytest.fixture
def start_call(phone, device_socket):
    """The function returns the payload that names the call in later events."""

    def send_start_event(caller_socket, **fields):
        call = {"callId": str(uuid4())}
        caller_socket.send_event("video:start", {**call, "phoneId": phone.id, **fields})
        return call

    return send_start_event


@pytest.fixture
def answered_call(start_call, contact_socket, device_socket):
    call = start_call(contact_socket)
    device_socket.send_event("video:answer", call)
    return call
