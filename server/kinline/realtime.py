"""The Socket.IO server and the only function that emits events."""

from collections.abc import Iterable
from typing import ClassVar

from flask import Flask
from flask_socketio import SocketIO

from kinline.config import Config
from kinline.db import run_after_commit
from kinline.schemas import Schema
from kinline.socket_manager import SocketManager

MAX_EVENT_BYTES = 256 * 1024
# Pings are most of an idle socket's cost. This stays under a proxy's usual 60-second timeout.
PING_INTERVAL_SECONDS = 50

socketio = SocketIO()


class ServerEvent(Schema):
    """A payload that the server emits. Every subclass is listed in the OpenAPI file."""

    event_name: ClassVar[str]


class ClientEvent(Schema):
    """A payload that an app or a device emits. Every subclass is listed in the OpenAPI file."""

    event_name: ClassVar[str]


def init_realtime(app: Flask, config: Config) -> None:
    socketio.init_app(
        app,
        async_mode=config.socket_async_mode,
        client_manager=SocketManager(config),
        cors_allowed_origins=config.socket_allowed_origins,
        transports=["websocket"],
        ping_interval=PING_INTERVAL_SECONDS,
        ping_timeout=PING_INTERVAL_SECONDS,
        max_http_buffer_size=MAX_EVENT_BYTES,
        # Handles one socket's events in the order in which they were sent.
        async_handlers=False,
    )


def publish_event(rooms: Iterable[str], event: ServerEvent) -> None:
    """Emit `event` to `rooms` after the transaction commits."""
    room_list = list(rooms)
    # `emit(to=[])` broadcasts to every client.
    if not room_list:
        return
    payload = event.model_dump(mode="json", by_alias=True)
    run_after_commit(lambda: socketio.emit(event.event_name, payload, to=room_list))


def disconnect_room(room: str) -> None:
    """Close the sockets in `room`, in every process, after the transaction commits."""
    # `SocketManager` makes closing a room disconnect its sockets.
    run_after_commit(lambda: socketio.close_room(room, namespace="/"))
