"""Real Socket.IO connections to the app, served on a loopback port."""

from threading import Thread
from uuid import uuid4

import pytest
import socketio
from werkzeug.serving import make_server

ACK_TIMEOUT_SECONDS = 10


class _OrderedClient(socketio.Client):
    """Handles messages on the reading thread, where the default starts a thread for each."""

    def _engineio_client_class(self):
        class OrderedEngineClient(super()._engineio_client_class()):
            def _trigger_event(self, event, *args, **kwargs):
                return super()._trigger_event(event, *args, run_async=False)

        return OrderedEngineClient


class RecordingSocket:
    def __init__(self, server_url, token):
        self._events = []
        self.client = _OrderedClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self._events.append((name, payload)))
        self.client.connect(
            server_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=ACK_TIMEOUT_SECONDS,
        )

    def send_event(self, name, payload):
        """Emit an event and return its acknowledgement: None, or an error body."""
        return self.client.call(name, payload, timeout=ACK_TIMEOUT_SECONDS)

    def list_events(self):
        """Return every (name, payload) that the server has emitted to this socket so far."""
        if self.client.connected:
            # The acknowledgement arrives after all earlier events, so no test needs to sleep.
            self.send_event("video:keepalive", {"callId": str(uuid4())})
        return list(self._events)

    def list_payloads(self, event_name):
        return [payload for name, payload in self.list_events() if name == event_name]


@pytest.fixture(scope="session")
def server_url(session_app):
    server = make_server("127.0.0.1", 0, session_app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(app, server_url):
    sockets = []

    def connect_client(http_client):
        sockets.append(RecordingSocket(server_url, http_client.token))
        return sockets[-1]

    yield connect_client
    for socket in sockets:
        # The closing handshake takes seconds against Werkzeug's server.
        Thread(target=socket.client.disconnect, daemon=True).start()
