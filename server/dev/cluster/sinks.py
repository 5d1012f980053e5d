"""An SMTP server and a webhook receiver that record what the production gateways send."""

import json
import time
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.cluster.process import LOOPBACK_HOST, find_free_port


class SmtpSink:
    def __init__(self) -> None:
        self.port = find_free_port()
        self._messages_by_recipient: defaultdict[str, list[EmailMessage]] = defaultdict(list)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = message_from_bytes(content, policy=policy.default)
        self._messages_by_recipient[message["To"]].append(message)
        return "250 OK"

    def list_messages(self, to: str) -> list[EmailMessage]:
        return list(self._messages_by_recipient[to])

    def list_texts(self, to: str) -> list[str]:
        """Return the plain-text bodies that were sent to `to`, oldest first."""
        bodies = (message.get_body(["plain"]) for message in self.list_messages(to))
        return [body.get_content() for body in bodies if body]


@dataclass(frozen=True)
class WebhookRequest:
    """`received_at` is a `time.monotonic` value."""

    body: dict[str, Any]
    received_at: float


class WebhookSink(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self) -> None:
        super().__init__((LOOPBACK_HOST, 0), _WebhookHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}"
        self.requests: list[WebhookRequest] = []
        self.response_status = HTTPStatus.NO_CONTENT

    def list_requests(self, **expected_fields: str) -> list[WebhookRequest]:
        return [
            request for request in self.requests if expected_fields.items() <= request.body.items()
        ]

    def list_bodies(self, **expected_fields: str) -> list[dict[str, Any]]:
        return [request.body for request in self.list_requests(**expected_fields)]


class _WebhookHandler(BaseHTTPRequestHandler):
    server: WebhookSink

    def do_POST(self) -> None:
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(WebhookRequest(body, time.monotonic()))
        self.send_response_only(self.server.response_status)
        self.end_headers()


@contextmanager
def run_smtp_sink() -> Iterator[SmtpSink]:
    sink = SmtpSink()
    controller = Controller(sink, hostname=LOOPBACK_HOST, port=sink.port)
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()


@contextmanager
def run_webhook_sink() -> Iterator[WebhookSink]:
    with WebhookSink() as sink:
        Thread(target=sink.serve_forever, daemon=True).start()
        try:
            yield sink
        finally:
            sink.shutdown()
