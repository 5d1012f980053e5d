"""Gives each request an id, and logs one line when it ends."""

import re
import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request, request_finished, request_started
from structlog.contextvars import bind_contextvars

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

logger = structlog.get_logger()


def init_request_logs(app: Flask) -> None:
    # These signals enclose every request hook, so the logged status is the one that was sent.
    request_started.connect(_assign_request_id, app)
    request_finished.connect(_log_request, app)


def _assign_request_id(_app: Flask) -> None:
    received_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else uuid4().hex
    g.request_started_at = time.monotonic()
    bind_contextvars(request_id=g.request_id)


def _log_request(_app: Flask, response: Response) -> None:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "request",
        method=request.method,
        # The pattern, not the path: the name of a street archive tells where a phone is.
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.monotonic() - g.request_started_at) * 1000, 1),
    )
