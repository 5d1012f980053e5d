"""Production entry of the API: `gunicorn --config python:kinline.gunicorn_config`."""

import gc

import gevent
from werkzeug.middleware.proxy_fix import ProxyFix

from kinline.api_loops import start_api_loops
from kinline.config import Config
from kinline.production import create_production_app
from kinline.request_logs import init_request_logs
from kinline.websocket_limits import limit_websockets

# This debugging aid keeps the stack that spawned each greenlet: 4 KB for each socket.
gevent.config.track_greenlet_tree = False
# At the default of 700, requests in flight age into the oldest generation, and each collection of
# that one pauses the process to visit every socket.
gc.set_threshold(20_000)

flask_app = create_production_app()
init_request_logs(flask_app)
start_api_loops(flask_app)

# Each proxy appends to X-Forwarded-For, but X-Forwarded-Proto stays a single value.
_proxy_count = Config().trusted_proxy_count
app = ProxyFix(limit_websockets(flask_app), x_for=_proxy_count, x_proto=min(_proxy_count, 1))
