import pytest

OFFER = {"type": "offer", "sdp": "v=0\r\n"}


def test_offer_reaches_only_the_other_peer(answered_call, contact_socket, device_socket):
    contact_socket.send_event("video:signal", {**answered_call, "description": OFFER})

    assert device_socket.list_payloads("video:signal")[0]["description"] == OFFER
    assert contact_socket.list_payloads("video:signal") == []


def test_candidate_keeps_its_webrtc_field_names(answered_call, contact_socket, device_socket):
    candidate = {"candidate": "candidate:1", "sdpMid": "0", "sdpMLineIndex": 0}

    device_socket.send_event("video:signal", {**answered_call, "candidate": candidate})

    assert contact_socket.list_payloads("video:signal")[0]["candidate"] == candidate


def test_signal_before_the_answer_is_refused(start_call, owner_socket):
    call = start_call(owner_socket)

    error = owner_socket.send_event("video:signal", {**call, "description": OFFER})

    assert error["code"] == "forbidden"


def test_previous_caller_cannot_signal_into_the_next_call(
    answered_call, start_call, contact_socket, owner_socket, device_socket
):
    contact_socket.send_event("video:end", answered_call)
    next_call = start_call(owner_socket)
    device_socket.send_event("video:answer", next_call)

    for call in (answered_call, next_call):
        assert contact_socket.send_event("video:signal", call)["code"] == "notFound"


@pytest.mark.parametrize("payload", [None, "text", [], {"callId": "1"}])
def test_malformed_payload_is_refused(payload, owner_socket):
    assert owner_socket.send_event("video:signal", payload)["code"] == "invalidInput"
