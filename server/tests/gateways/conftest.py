import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []
        self.data_reply = "250 OK"
        self.disconnects_on_quit = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply

    async def handle_QUIT(self, server, session, envelope):  # noqa: N802
        if self.disconnects_on_quit:
            server.transport.abort()
        return "221 Bye"


@pytest.fixture
def unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def smtp_server(app, unused_port, monkeypatch):
    """A local SMTP server that the app is configured for, with an application context."""
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=unused_port)
    controller.start()
    for name, value in {"server": "127.0.0.1", "port": unused_port, "use_tls": False}.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    with app.app_context():
        yield controller.handler
    controller.stop()
