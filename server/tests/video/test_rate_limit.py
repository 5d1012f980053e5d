from unittest.mock import Mock
from uuid import uuid4

import pytest
import redis
from limits import RateLimitItemPerHour

from kinline.rate_limits import limiter

MAX_CALL_COUNT = 3


@pytest.fixture(autouse=True)
def _lower_limit(monkeypatch):
    limit = RateLimitItemPerHour(MAX_CALL_COUNT)
    monkeypatch.setattr("kinline.modules.video.handlers.VIDEO_CALL_LIMIT", limit)


@pytest.fixture
def limit_reached(start_call, contact_socket):
    for _ in range(MAX_CALL_COUNT):
        contact_socket.send_event("video:end", start_call(contact_socket))


def test_call_over_the_limit_is_refused_on_any_socket_of_the_account(
    connect_socket, contact_client, phone, limit_reached
):
    payload = {"callId": str(uuid4()), "phoneId": phone.id}

    acknowledgement = connect_socket(contact_client).send_event("video:start", payload)

    assert acknowledgement["code"] == "rateLimited"


def test_call_over_the_limit_does_not_ring(
    start_call, contact_socket, device_socket, limit_reached
):
    start_call(contact_socket)

    assert len(device_socket.list_payloads("video:incoming")) == MAX_CALL_COUNT


def test_call_over_the_limit_leaves_no_record(
    start_call, contact_socket, owner_client, phone, limit_reached
):
    start_call(contact_socket)

    assert len(owner_client.get(f"{phone.path}/calls").json["items"]) == MAX_CALL_COUNT


def test_another_account_can_still_call(start_call, owner_socket, limit_reached):
    start_call(owner_socket)

    assert len(owner_socket.list_payloads("video:ringing")) == 1


def test_redialling_a_busy_phone_does_not_count(
    start_call, owner_socket, contact_socket, answered_call
):
    for _ in range(MAX_CALL_COUNT):
        start_call(owner_socket)
    contact_socket.send_event("video:end", answered_call)

    start_call(owner_socket)

    assert len(owner_socket.list_payloads("video:ringing")) == 1


@pytest.mark.parametrize("error_class", [redis.ConnectionError, redis.TimeoutError])
def test_call_rings_when_the_limit_cannot_be_counted(
    start_call, owner_socket, device_socket, monkeypatch, error_class
):
    monkeypatch.setattr(limiter.storage, "get", Mock(side_effect=error_class))
    monkeypatch.setattr(limiter.storage, "incr", Mock(side_effect=error_class))

    start_call(owner_socket)

    assert len(device_socket.list_payloads("video:incoming")) == 1
