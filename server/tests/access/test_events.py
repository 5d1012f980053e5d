"""Who may send and who receives each socket event."""

from uuid import uuid4

import pytest

from kinline.realtime import ClientEvent, ServerEvent
from tests.support.alerting import send_telemetry
from tests.support.device_calls import dial_emergency_number
from tests.support.factories import GeofenceBodyFactory
from tests.support.resources import put_changes

CAREGIVERS = {"owner", "comanager"}
# In both tables the contact is the video caller.
RECEIVERS_BY_EVENT = {
    "alert": CAREGIVERS,
    "call": CAREGIVERS,
    "change": CAREGIVERS | {"contact"},
    "command": CAREGIVERS | {"device"},
    "membership": CAREGIVERS,
    "notification": CAREGIVERS,
    "telemetry": CAREGIVERS,
    "video:answer": {"contact"},
    "video:ended": {"contact", "device"},
    "video:incoming": {"device"},
    "video:ringing": {"contact"},
    "video:signal": {"contact", "device"},
}
SENDERS_BY_EVENT = {
    "video:answer": {"device"},
    "video:end": {"contact", "device"},
    "video:keepalive": {"contact", "device"},
    "video:signal": {"contact", "device"},
    "video:start": CAREGIVERS | {"contact"},
}


@pytest.fixture
def sockets(clients_by_caller, stranger_phone, connect_socket):
    clients = {**clients_by_caller, "stranger_device": stranger_phone.device_client}
    return {caller: connect_socket(client) for caller, client in clients.items()}


def connect_video_call(sockets, phone):
    call = {"callId": str(uuid4()), "phoneId": phone.id}
    sockets["contact"].send_event("video:start", call)
    sockets["device"].send_event("video:answer", call)
    return call


def trigger_every_event(sockets, owner_client, phone):
    call = connect_video_call(sockets, phone)
    sockets["contact"].send_event("video:signal", call)
    sockets["device"].send_event("video:signal", call)
    dial_emergency_number(phone)
    send_telemetry(phone)
    put_changes(owner_client, phone.path, seniorName="Rosa")
    invite = {"email": "new@example.com", "role": "comanager"}
    owner_client.post(f"{phone.path}/invites", json=invite)


def test_tables_list_every_event(app):
    assert {event.event_name for event in ServerEvent.__subclasses__()} == set(RECEIVERS_BY_EVENT)
    assert {event.event_name for event in ClientEvent.__subclasses__()} == set(SENDERS_BY_EVENT)


def test_each_event_reaches_exactly_its_receivers(sockets, owner_client, phone):
    trigger_every_event(sockets, owner_client, phone)

    receivers_by_event = {}
    for caller, socket in sockets.items():
        for event_name, _ in socket.list_events():
            receivers_by_event.setdefault(event_name, set()).add(caller)
    assert receivers_by_event == RECEIVERS_BY_EVENT


@pytest.mark.parametrize("event_name", SENDERS_BY_EVENT)
def test_event_is_accepted_from_exactly_its_senders(event_name, sockets, phone):
    senders = set()
    for caller, socket in sockets.items():
        call = connect_video_call(sockets, phone)
        payload = call | {"callId": str(uuid4())} if event_name == "video:start" else call
        if socket.send_event(event_name, payload) is None:
            senders.add(caller)
        sockets["device"].send_event("video:end", call)

    assert senders == SENDERS_BY_EVENT[event_name]


@pytest.mark.parametrize("caller", ["comanager", "contact"])
def test_removed_member_receives_nothing_after_the_removal_event(
    caller, sockets, clients_by_caller, owner_client, phone
):
    owner_client.delete(f"{phone.path}/members/{clients_by_caller[caller].account_id}")

    trigger_every_event(sockets, owner_client, phone)

    [(event_name, payload)] = sockets[caller].list_events()
    assert (event_name, payload["status"]) == ("membership", "removed")


def test_contact_is_not_told_of_a_geofence_change(sockets, owner_client, phone):
    owner_client.post(f"{phone.path}/geofences", json=GeofenceBodyFactory())

    assert sockets["contact"].list_events() == []
