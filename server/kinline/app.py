"""The application factory."""

from apiflask import APIFlask
from flask import Response, request
from flask_mail import Mail

from kinline.config import Config
from kinline.context import store_dependencies
from kinline.db import init_database
from kinline.error_handlers import register_error_handlers
from kinline.gateways import Gateways
from kinline.jobs import init_jobs
from kinline.migrate import run_migrations
from kinline.openapi import init_openapi
from kinline.rate_limits import init_rate_limits
from kinline.realtime import init_realtime
from kinline.registry import register_modules

MAX_JSON_BYTES = 256 * 1024


def create_app(config: Config, gateways: Gateways) -> APIFlask:
    app = APIFlask(
        "kinline",
        title="Kinline",
        version="1.1.0",
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        MAIL_SERVER=config.mail_server,
        MAIL_PORT=config.mail_port,
        MAIL_USE_TLS=config.mail_use_tls,
        MAIL_USERNAME=config.mail_username,
        MAIL_PASSWORD=config.mail_password and config.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=config.mail_sender,
    )
    Mail(app)
    store_dependencies(app, config, gateways)
    init_rate_limits(app, config)
    init_database(app, config)
    init_jobs(app, config)
    init_realtime(app, config)
    init_openapi(app)
    register_error_handlers(app)
    register_modules(app)
    app.before_request(_buffer_json_body)
    app.after_request(_disable_json_caching)
    app.cli.add_command(run_migrations)
    return app


def _disable_json_caching(response: Response) -> Response:
    """A phone's HTTP cache is on disk and outlives a sign-out, so it must hold no location."""
    if response.is_json:
        response.cache_control.no_store = True
    return response


def _buffer_json_body() -> None:
    """Read the body before a route takes a row lock, so that a slow sender never holds one."""
    if request.blueprint == "media":
        return
    request.get_data()
    if request.content_length is None:
        # Werkzeug truncates a chunked body at the limit, and raises 413 only on the next read.
        request.stream.read(1)
