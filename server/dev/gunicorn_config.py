import os

wsgi_app = "dev.wsgi:app"
worker_class = "gevent"
# Open sockets would otherwise delay every restart.
graceful_timeout = 1

_port = os.environ.get("API_PORT", "8000")
bind = [f"{host}:{_port}" for host in {"127.0.0.1", os.environ.get("API_HOST", "127.0.0.1")}]
control_socket_disable = True
