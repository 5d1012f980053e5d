from functools import partial
from itertools import product
from uuid import uuid4

import pytest
import socketio

from tests.bad_input.operations import list_field_paths, replace_field
from tests.bad_input.values import BAD_VALUES
from tests.support.concurrency import run_concurrently
from tests.support.sockets import ACK_TIMEOUT_SECONDS


@pytest.fixture
def event_schemas(document):
    """`video:end` comes last, so that the other events meet a call in progress."""
    schemas = document["components"]["schemas"]["ClientEvents"]["properties"]
    return dict(sorted(schemas.items(), key=lambda item: item[0] == "video:end"))


@pytest.fixture
def payload(phone):
    """Has the fields of every event."""
    return {
        "callId": str(uuid4()),
        "phoneId": phone.id,
        "description": {"type": "offer", "sdp": "v=0"},
        "candidate": {"candidate": "candidate:1"},
    }


@pytest.fixture
def peers(owner_client, device_client, connect_socket, payload):
    caller, device = connect_socket(owner_client), connect_socket(device_client)
    assert caller.send_event("video:start", payload) is None
    assert device.send_event("video:answer", payload) is None
    return caller, device


def is_internal_error(acknowledgement):
    return acknowledgement is not None and acknowledgement["code"] == "internalError"


def test_bad_field_gives_no_internal_error(document, event_schemas, peers, payload):
    for name, schema in event_schemas.items():
        for peer, path, value in product(peers, list_field_paths(document, schema), BAD_VALUES):
            acknowledgement = peer.send_event(name, replace_field(payload, path, value))

            assert not is_internal_error(acknowledgement), (name, path, value)


def test_payload_of_another_type_is_invalid_input(event_schemas, peers):
    for name, value in product(event_schemas, BAD_VALUES):
        assert peers[0].send_event(name, value)["code"] == "invalidInput", (name, value)


def test_bad_handshake_token_is_unauthenticated(app, server_url):
    def connect_with_token(token):
        refusals = []
        client = socketio.Client(reconnection=False, handle_sigint=False)
        client.on("connect_error", refusals.append)
        with pytest.raises(socketio.exceptions.ConnectionError):
            client.connect(
                server_url,
                auth={"token": token},
                transports=["websocket"],
                wait_timeout=ACK_TIMEOUT_SECONDS,
            )
        return refusals[0]["message"]

    messages = run_concurrently([partial(connect_with_token, value) for value in BAD_VALUES])

    assert set(messages) == {"unauthenticated"}


def test_deeply_nested_payload_leaves_the_call_usable(event_schemas, peers, payload):
    caller, _ = peers

    for name, depth in product(event_schemas, [300, 50_000]):
        caller.client.eio.send(f'2["{name}",{"[" * depth}{"]" * depth}]')

    assert caller.send_event("video:keepalive", payload) is None
