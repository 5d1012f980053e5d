import hmac
from base64 import b64decode
from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr

from tests.support.resources import put_settings


@pytest.fixture
def quiet_hours(owner_client, phone):
    put_settings(owner_client, phone, quietStart="11:00", quietEnd="13:00")


def test_call_rings_on_the_device_without_default_ice_servers(
    start_call, contact_socket, device_socket
):
    call = start_call(contact_socket)

    assert contact_socket.list_payloads("video:ringing") == [{**call, "iceServers": []}]
    assert device_socket.list_payloads("video:incoming")[0]["callerName"] == "Leo"


def test_second_caller_gets_busy(start_call, owner_socket, answered_call):
    start_call(owner_socket)

    assert owner_socket.list_payloads("video:ended")[0]["reason"] == "busy"


def test_offline_phone_does_not_ring(start_call, owner_socket, time_machine):
    time_machine.shift(timedelta(minutes=6))

    start_call(owner_socket)

    assert owner_socket.list_payloads("video:ended")[0]["reason"] == "offline"


def test_phone_with_the_feature_off_does_not_ring(start_call, owner_client, owner_socket, phone):
    put_settings(owner_client, phone, featuresOff=["videoCalls"])

    start_call(owner_socket)

    assert owner_socket.list_payloads("video:ended")[0]["reason"] == "featureOff"


def test_caregiver_must_confirm_in_quiet_hours(start_call, owner_socket, quiet_hours):
    start_call(owner_socket)
    confirmed_call = start_call(owner_socket, quietHoursConfirmed=True)

    assert owner_socket.list_payloads("video:ended")[0]["reason"] == "quietHoursUnconfirmed"
    assert owner_socket.list_payloads("video:ringing")[0]["callId"] == confirmed_call["callId"]


def test_held_contact_is_told_why(start_call, contact_socket, device_socket, quiet_hours):
    start_call(contact_socket, quietHoursConfirmed=True)

    [event] = contact_socket.list_payloads("video:ended")
    assert (event["reason"], event["screeningReason"]) == ("held", "quietHours")
    assert device_socket.list_payloads("video:incoming") == []


@pytest.mark.parametrize("socket_name", ["owner_socket", "contact_socket"])
@pytest.mark.parametrize(("voice", "video"), [(True, True), (True, False), (False, True)])
def test_auto_answer_needs_both_switches(
    socket_name, voice, video, request, start_call, owner_client, device_socket, phone
):
    put_settings(owner_client, phone, autoAnswer=voice, autoAnswerVideo=video)

    start_call(request.getfixturevalue(socket_name))

    assert device_socket.list_payloads("video:incoming")[0]["autoAnswer"] is (voice and video)


def test_call_id_cannot_be_reused(owner_socket, phone, answered_call):
    error = owner_socket.send_event("video:start", {**answered_call, "phoneId": phone.id})

    assert error["fields"] == {"callId": "invalidInput"}


def test_turn_credentials_are_signed_and_expire(start_call, owner_socket, config, monkeypatch):
    monkeypatch.setattr(config, "turn_urls", ["turn:turn.example"])
    monkeypatch.setattr(config, "turn_secret", SecretStr("secret"))

    call = start_call(owner_socket)

    [server] = owner_socket.list_payloads("video:ringing")[0]["iceServers"]
    expires_at = datetime(2025, 1, 15, 23, tzinfo=UTC)
    assert server["username"] == f"{expires_at.timestamp():.0f}:{call['callId']}"
    expected_digest = hmac.digest(b"secret", server["username"].encode(), "sha1")
    assert b64decode(server["credential"]) == expected_digest
