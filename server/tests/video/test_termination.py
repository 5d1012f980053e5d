from datetime import timedelta

import pytest

from kinline.modules.video.tasks import end_expired_video_calls
from tests.support.clients import pair_phone
from tests.support.device_calls import dial_emergency_number
from tests.support.resources import put_settings


def list_end_reasons(socket):
    return [event["reason"] for event in socket.list_payloads("video:ended")]


def list_video_records(client, phone):
    calls = client.get(f"{phone.path}/calls").json["items"]
    return [(call["outcome"], call["durationSec"]) for call in calls if call["video"]]


def test_hang_up_reaches_both_peers(answered_call, contact_socket, device_socket):
    device_socket.send_event("video:end", answered_call)

    assert list_end_reasons(contact_socket) == list_end_reasons(device_socket) == ["hungUp"]


@pytest.mark.parametrize(("is_on", "outcome"), [(False, "answered"), (True, "autoAnswered")])
def test_call_is_recorded_with_its_duration(
    is_on, outcome, start_call, owner_client, owner_socket, device_socket, phone, time_machine
):
    put_settings(owner_client, phone, autoAnswer=is_on, autoAnswerVideo=is_on)
    call = start_call(owner_socket)
    device_socket.send_event("video:answer", call)
    time_machine.shift(timedelta(seconds=12))

    owner_socket.send_event("video:end", call)

    assert list_video_records(owner_client, phone) == [(outcome, 12)]


def test_declined_call_is_missed(start_call, owner_client, owner_socket, device_socket, phone):
    device_socket.send_event("video:end", start_call(owner_socket))

    assert list_end_reasons(owner_socket) == ["declined"]
    assert list_video_records(owner_client, phone) == [("missed", 0)]


def test_contact_sees_only_their_own_calls(
    answered_call, start_call, contact_client, contact_socket, owner_socket, phone
):
    contact_socket.send_event("video:end", answered_call)
    owner_socket.send_event("video:end", start_call(owner_socket))

    assert list_video_records(contact_client, phone) == [("answered", 0)]


@pytest.mark.parametrize(("seconds", "expected_reasons"), [(44, []), (45, ["noAnswer"])])
def test_ringing_ends_after_45_seconds_without_a_worker(
    seconds, expected_reasons, start_call, owner_socket, time_machine
):
    call = start_call(owner_socket)
    time_machine.shift(timedelta(seconds=seconds))

    owner_socket.send_event("video:keepalive", call)

    assert list_end_reasons(owner_socket) == expected_reasons


@pytest.mark.parametrize(
    ("live_peers", "expected_reasons"),
    [
        (["contact_socket", "device_socket"], []),
        (["contact_socket"], ["connectionLost"]),
        (["device_socket"], ["connectionLost"]),
    ],
)
def test_sweep_ends_a_call_unless_both_peers_send_keepalives(
    live_peers, expected_reasons, request, answered_call, device_socket, time_machine
):
    time_machine.shift(timedelta(seconds=15))
    for socket_name in live_peers:
        request.getfixturevalue(socket_name).send_event("video:keepalive", answered_call)
    time_machine.shift(timedelta(seconds=15))

    end_expired_video_calls()
    end_expired_video_calls()

    assert list_end_reasons(device_socket) == expected_reasons


def test_vanished_peer_does_not_leave_the_phone_busy(
    answered_call, start_call, owner_socket, time_machine
):
    time_machine.shift(timedelta(seconds=30))

    start_call(owner_socket)

    assert len(owner_socket.list_payloads("video:ringing")) == 1


def test_emergency_dial_ends_the_call(answered_call, contact_socket, device_socket, phone):
    assert dial_emergency_number(phone)["action"] == "connect"
    assert list_end_reasons(contact_socket) == list_end_reasons(device_socket) == ["interrupted"]


def test_removal_ends_the_call_before_the_last_event(
    answered_call, owner_client, contact_client, contact_socket, device_socket, phone
):
    owner_client.delete(f"{phone.path}/members/{contact_client.account_id}")

    assert list_end_reasons(device_socket) == ["interrupted"]
    assert [name for name, _ in contact_socket.list_events()][-2:] == ["video:ended", "membership"]


def test_removal_of_another_member_keeps_the_call(
    answered_call, owner_client, comanager_client, device_socket, phone
):
    owner_client.delete(f"{phone.path}/members/{comanager_client.account_id}")

    assert list_end_reasons(device_socket) == []


def test_deleting_the_contact_ends_the_call(
    answered_call, owner_client, device_socket, phone, video_contact
):
    owner_client.delete(f"{phone.path}/contacts/{video_contact['id']}")

    assert list_end_reasons(device_socket) == ["interrupted"]


def test_deleting_the_account_ends_the_call(answered_call, contact_client, device_socket):
    contact_client.delete("/account")

    assert list_end_reasons(device_socket) == ["interrupted"]


def test_removing_the_phone_ends_the_call(answered_call, owner_client, contact_socket, phone):
    owner_client.delete(phone.path)

    assert list_end_reasons(contact_socket) == ["interrupted"]


def test_sweep_ends_each_call_of_a_batch_on_its_own_phone(
    start_call, owner_socket, phone, stranger_client, connect_socket, time_machine
):
    stranger_phone = pair_phone(stranger_client, "Walter")
    stranger_socket = connect_socket(stranger_client)
    start_call(owner_socket)
    start_call(stranger_socket, phoneId=stranger_phone.id)
    time_machine.shift(timedelta(seconds=45))

    end_expired_video_calls()

    for socket, phone_id in [(owner_socket, phone.id), (stranger_socket, stranger_phone.id)]:
        calls = [(call["phoneId"], call["outcome"]) for call in socket.list_payloads("call")]
        assert calls == [(phone_id, None), (phone_id, "missed")]
