"""Rate limits, counted in Redis so that they hold across instances."""

from flask import Flask, Response, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from kinline.config import Config
from kinline.redis_client import REDIS_TIMEOUT_SECONDS

# A care home or a mobile carrier puts many users behind one address.
IP_ADDRESS_LIMIT = "120/minute"
DEVICE_REPORT_PATHS = {"/device/calls", "/device/heartbeat", "/device/telemetry"}

limiter = Limiter(get_remote_address)


def init_rate_limits(app: Flask, config: Config) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{config.redis_key_prefix}limits",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_HEADERS_ENABLED=True,
    )
    limiter.init_app(app)


@limiter.request_filter
def _is_device_report() -> bool:
    """The limiter probes a failed Redis during any other request, which must not delay these."""
    return request.path in DEVICE_REPORT_PATHS


def is_failure(response: Response) -> bool:
    """A `deduct_when` predicate that counts wrong guesses only."""
    return response.status_code == 422
