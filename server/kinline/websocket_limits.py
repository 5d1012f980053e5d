"""Bounds the memory that one WebSocket takes under gunicorn.

Engine.IO checks a message's size only after it has received and inflated all of it, and accepts
messages before authentication.
"""

from collections.abc import Iterable
from socket import socket
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

# The signalling of about 100 hour-long video calls. A client that gets this far reconnects.
MAX_BYTES_PER_CONNECTION = 4 * 1024 * 1024


class _LimitedSocket:
    """The methods that simple-websocket calls. Input ends at `MAX_BYTES_PER_CONNECTION`."""

    def __init__(self, connection: socket) -> None:
        self._connection = connection
        self._received_byte_count = 0
        self.sendall = connection.sendall
        self.close = connection.close

    def recv(self, size: int) -> bytes:
        data = self._connection.recv(size)
        self._received_byte_count += len(data)
        return data if self._received_byte_count <= MAX_BYTES_PER_CONNECTION else b""


def limit_websockets(app: WSGIApplication) -> WSGIApplication:
    def call_app(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "HTTP_UPGRADE" in environ:
            # Declines permessage-deflate, which also costs 100 KB for each idle socket.
            environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
            environ["gunicorn.socket"] = _LimitedSocket(environ["gunicorn.socket"])
        return app(environ, start_response)

    return call_app
