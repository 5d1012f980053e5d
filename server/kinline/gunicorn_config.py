"""Production settings of the API: `gunicorn --config python:kinline.gunicorn_config`."""

import resource

from gunicorn.glogging import Logger

from kinline.logs import LOGGING_CONFIG

MAX_OPEN_FILE_COUNT = 65_536


class _ErrorLogger(Logger):  # type: ignore[misc]
    def access(self, *_arguments: object) -> None:
        """`kinline.request_logs` logs requests, so gunicorn need not build a line to discard."""


wsgi_app = "kinline.wsgi:app"
worker_class = "gevent"
# Every phone and every open app holds a WebSocket.
worker_connections = 30_000
# If psycopg is imported before gevent patches the process, each query blocks the whole worker.
preload_app = False
# Longer than a proxy's usual 60 seconds, so the proxy is the side that closes an idle connection.
keepalive = 75
# WebSockets never finish, so every shutdown lasts this long.
graceful_timeout = 10
# TRUSTED_PROXY_COUNT alone decides whether X-Forwarded-* headers count.
forwarded_allow_ips = ""
# Instances on one host would compete for the same socket path.
control_socket_disable = True
logconfig_dict = LOGGING_CONFIG
logger_class = _ErrorLogger


def on_starting(_arbiter: object) -> None:
    raise_open_file_limit()


def raise_open_file_limit() -> None:
    """Raise the soft limit on file descriptors, which is 1,024 by default."""
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (min(MAX_OPEN_FILE_COUNT, hard_limit), hard_limit))
